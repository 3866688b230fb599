from uuid import UUID

from pydantic import AwareDatetime, NonNegativeInt

from stackhand.schemas.base import Identifier, Schema, StorableText


class ReportContent(Schema):
    generated_at: AwareDatetime
    summary: dict[Identifier, NonNegativeInt]
    lists: dict[Identifier, list[StorableText]]
    """Barcodes by list name."""


class Report(ReportContent):
    session_id: UUID
