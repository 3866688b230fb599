"""Discovery of the tables that the migrations manage."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData
from sqlmodel import SQLModel

PACKAGE_DIRECTORY = Path(__file__).parent.parent
TABLE_MODULE_PATTERNS = ("models/[!_]*.py", "library_systems/*/tables.py")


def load_table_metadata() -> MetaData:
    """Import the modules that match `TABLE_MODULE_PATTERNS`, and return their tables."""
    for pattern in TABLE_MODULE_PATTERNS:
        for path in PACKAGE_DIRECTORY.glob(pattern):
            module_path = path.relative_to(PACKAGE_DIRECTORY.parent).with_suffix("")
            import_module(".".join(module_path.parts))
    return SQLModel.metadata


def is_managed_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's database broker creates for itself."""
    return not (object_type == "table" and name in {"kombu_message", "kombu_queue"})
