"""Create the table for the entries of Koha's holds queue."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "koha_queue_entry",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("institution_id", sa.String, sa.ForeignKey("institution.id"), nullable=False),
        sa.Column("branch_id", sa.String, nullable=False),
        sa.Column("state", sa.String, nullable=False),
        sa.Column("fingerprint", sa.String, unique=True),
        sa.Column("encrypted_entry", sa.String),
        sa.Column("hold", JSONB, nullable=False),
        sa.Column("last_queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_koha_queue_entry_branch", "institution_id", "branch_id"),
    )


def downgrade() -> None:
    op.drop_table("koha_queue_entry")
