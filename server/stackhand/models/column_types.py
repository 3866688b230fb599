from enum import StrEnum

from sqlalchemy import Enum


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a VARCHAR type that stores the values of `enum_class` and loads its members."""
    return Enum(
        enum_class,
        native_enum=False,
        length=None,
        values_callable=lambda members: [member.value for member in members],
    )
