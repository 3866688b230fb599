from uuid import UUID

from pydantic import NonNegativeInt

from stackhand.schemas.base import Identifier, ScannedText, Schema, Timestamp


class ReportContent(Schema):
    generated_at: Timestamp
    summary: dict[Identifier, NonNegativeInt]
    lists: dict[Identifier, list[ScannedText]]
    """Barcodes by list name."""


class Report(ReportContent):
    session_id: UUID
