from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_date
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from stackhand.models.institution import InstitutionRow
from stackhand.schemas.authentication import Language
from stackhand.schemas.loans import Loan
from stackhand.services.receipt_texts import RECEIPT_TEXTS

TEMPLATES = Environment(
    loader=PackageLoader("stackhand"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    lstrip_blocks=True,
    trim_blocks=True,
)


@dataclass(frozen=True)
class RenderedReceipt:
    subject: str
    html: str
    """Serves both print and email."""
    text: str


def render_receipt(
    institution: InstitutionRow, branch_name: str, loans: list[Loan], language: Language
) -> RenderedReceipt:
    """Render `loans`. The receipt does not name the patron, because slips get left in books."""
    texts = RECEIPT_TEXTS[language]
    heading = texts.one_item if len(loans) == 1 else texts.several_items
    time_zone = ZoneInfo(institution.time_zone)

    def format_local_date(instant: datetime) -> str:
        return format_date(instant.astimezone(time_zone), "medium", locale=language.value)

    variables = {
        "language": language,
        "texts": texts,
        "institution_name": institution.name,
        "branch_name": branch_name,
        "checked_out_at": max(loan.created_at for loan in loans),
        "heading": heading.format(count=len(loans)),
        "loans": loans,
        "format_date": format_local_date,
    }
    return RenderedReceipt(
        subject=f"{texts.title} – {institution.name}",
        html=TEMPLATES.get_template("receipt.html").render(variables),
        text=TEMPLATES.get_template("receipt.txt").render(variables),
    )
