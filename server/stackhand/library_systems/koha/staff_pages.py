"""The facts that Stackhand reads from the HTML of Koha's staff interface.

They are all attributes, so they do not depend on the language of the page.
"""

from dataclasses import dataclass, field
from html.parser import HTMLParser


@dataclass
class StaffPage:
    csrf_token: str = field(default="", repr=False)
    generator: str = ""
    """Such as `Koha 26.11.00`. Only a signed-in page has it."""
    username: str | None = None
    """None on the login form, which Koha also shows for a page that the user may not open."""
    library_id: str | None = None
    input_names: set[str] = field(default_factory=set)


def parse_staff_page(html: str) -> StaffPage:
    parser = _StaffPageParser()
    parser.feed(html)
    return parser.page


class _StaffPageParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.page = StaffPage()

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        match tag, dict(attrs):
            case "meta", {"name": "csrf-token", "content": str(csrf_token)}:
                self.page.csrf_token = csrf_token
            case "meta", {"name": "generator", "content": str(generator)}:
                self.page.generator = generator
            case "input", {"name": str(input_name)}:
                self.page.input_names.add(input_name)
            case _, {"data-loggedinusername": username}:
                self.page.username = username
            case _, {"data-logged-in-branch-code": library_id}:
                self.page.library_id = library_id
