"""Store the status and placement that each item had in its last import."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("item", sa.Column("imported_status", sa.String))
    op.add_column("item", sa.Column("imported_branch_id", sa.Integer))
    op.add_column("item", sa.Column("imported_permanent_location", sa.String))
    op.add_column("item", sa.Column("imported_temporary_location", sa.String))


def downgrade() -> None:
    op.drop_column("item", "imported_temporary_location")
    op.drop_column("item", "imported_permanent_location")
    op.drop_column("item", "imported_branch_id")
    op.drop_column("item", "imported_status")
