from typing import Literal

from stackhand.schemas.base import Schema


class Health(Schema):
    status: Literal["ok"]
