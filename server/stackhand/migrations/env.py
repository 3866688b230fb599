from alembic import context

from stackhand.database import get_engine
from stackhand.migrations.metadata import is_managed_name, load_table_metadata

with get_engine().connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=load_table_metadata(),
        include_name=is_managed_name,
    )
    with context.begin_transaction():
        context.run_migrations()
