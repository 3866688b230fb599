from dataclasses import dataclass

from sqlmodel import Session

from stackhand.library_systems.koha.client import KohaClient
from stackhand.library_systems.koha.code_tables import CodeTables
from stackhand.models.institution import InstitutionRow


@dataclass(frozen=True)
class KohaScope:
    """What the Koha workflows share during one request from the phone."""

    session: Session
    institution: InstitutionRow
    client: KohaClient
    codes: CodeTables
