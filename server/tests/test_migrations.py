from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from stackhand.migrations.metadata import is_managed_name, load_table_metadata


def test_models_and_migrations_agree(session):
    context = MigrationContext.configure(
        session.connection(), opts={"include_name": is_managed_name}
    )

    assert compare_metadata(context, load_table_metadata()) == []
