"""Create the tables of uploaded imports."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "import_job",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("institution_id", sa.String, sa.ForeignKey("institution.id"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("options", sa.JSON, nullable=False),
        sa.Column("state", sa.String, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("total_bytes", sa.Integer, nullable=False),
        sa.Column("processed_bytes", sa.Integer, nullable=False),
        sa.Column("summary", sa.JSON),
        sa.Column("error", sa.String),
    )
    op.create_table(
        "import_chunk",
        sa.Column(
            "job_id", sa.Uuid, sa.ForeignKey("import_job.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("chunk_index", sa.Integer, primary_key=True),
        sa.Column("content", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("import_chunk")
    op.drop_table("import_job")
