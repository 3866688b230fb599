from stackhand.schemas.base import Schema


class Branch(Schema):
    id: str
    name: str
    shelving_locations: list[str]
