"""Create the tables that the Stackhand server owns."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)


def create_institution_column(*, primary_key: bool = False) -> sa.Column[str]:
    foreign_key = sa.ForeignKey("institution.id")
    return sa.Column(
        "institution_id", sa.String, foreign_key, nullable=False, primary_key=primary_key
    )


def upgrade() -> None:
    create_access_tables()
    create_work_session_tables()
    create_circulation_tables()


def create_access_tables() -> None:
    op.create_table(
        "institution",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("time_zone", sa.String, nullable=False),
        sa.Column("contact_email", sa.String),
        sa.Column("library_system", sa.String, nullable=False),
        sa.Column("system_base_url", sa.String),
        sa.Column("loan_period_days", sa.Integer, nullable=False),
        sa.Column("activated_at", TIMESTAMP),
    )
    op.create_table(
        "staff_session",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_institution_column(),
        sa.Column("user_id", sa.String, nullable=False),
        sa.Column("display_name", sa.String, nullable=False),
        sa.Column("permissions", sa.ARRAY(sa.String), nullable=False),
        sa.Column("encrypted_system_session", sa.String),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("key", sa.String, primary_key=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )


def create_work_session_tables() -> None:
    op.create_table(
        "work_session",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_institution_column(),
        sa.Column("user_id", sa.String, nullable=False),
        sa.Column("kind", sa.String, nullable=False),
        sa.Column("branch_id", sa.String, nullable=False),
        sa.Column("location", sa.String),
        sa.Column("state", sa.String, nullable=False),
        sa.Column("started_at", TIMESTAMP, nullable=False),
        sa.Column("finished_at", TIMESTAMP),
        sa.Column("last_sequence_number", sa.Integer, nullable=False),
        sa.Index("ix_work_session_owner", "institution_id", "user_id", "started_at", "id"),
    )
    op.create_table(
        "scan",
        sa.Column("session_id", sa.Uuid, sa.ForeignKey("work_session.id"), primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("sequence_number", sa.Integer, nullable=False),
        sa.Column("barcode", sa.String, nullable=False),
        sa.Column("scanned_at", TIMESTAMP, nullable=False),
        sa.Column("result", sa.String, nullable=False),
        sa.Column("exception_type", sa.String),
        sa.Column("cleared_status", sa.String),
        sa.Column("item", sa.JSON),
        sa.UniqueConstraint("session_id", "sequence_number"),
    )
    op.create_table(
        "report",
        sa.Column("session_id", sa.Uuid, sa.ForeignKey("work_session.id"), primary_key=True),
        sa.Column("generated_at", TIMESTAMP, nullable=False),
        sa.Column("summary", sa.JSON, nullable=False),
        sa.Column("lists", sa.JSON, nullable=False),
    )


def create_circulation_tables() -> None:
    op.create_table(
        "idempotency_key",
        create_institution_column(primary_key=True),
        sa.Column("user_id", sa.String, primary_key=True),
        sa.Column("key", sa.String, primary_key=True),
        sa.Column("request_hash", sa.String, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False, index=True),
        sa.Column("prior_item_status", sa.String),
        sa.Column("locked_until", TIMESTAMP),
        sa.Column("response_status", sa.Integer),
        sa.Column("response_body", sa.String),
    )
    op.create_table(
        "circulation_group",
        sa.Column("id", sa.String, primary_key=True),
        create_institution_column(),
        sa.Column("name", sa.String, nullable=False),
        sa.UniqueConstraint("institution_id", "name"),
    )
    op.create_table(
        "hold_mark",
        create_institution_column(primary_key=True),
        sa.Column("hold_id", sa.String, primary_key=True),
        sa.Column("pulled_at", TIMESTAMP),
        sa.Column("pulled_by_user_id", sa.String),
        sa.Column("pulled_by_name", sa.String),
        sa.Column(
            "circulation_group_id",
            sa.String,
            sa.ForeignKey("circulation_group.id", ondelete="SET NULL"),
        ),
    )
    op.create_table(
        "receipt",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_institution_column(),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("patron_email", sa.String),
        sa.Column("subject", sa.String, nullable=False),
        sa.Column("html", sa.String, nullable=False),
        sa.Column("text", sa.String, nullable=False),
    )
    op.create_table(
        "receipt_email",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "receipt_id", sa.Uuid, sa.ForeignKey("receipt.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("recipient", sa.String, nullable=False),
        sa.Column("state", sa.String, nullable=False),
        sa.Column("requested_at", TIMESTAMP, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("receipt_id", "recipient"),
    )


def downgrade() -> None:
    op.execute(
        "DROP TABLE receipt_email, receipt, hold_mark, circulation_group, idempotency_key, "
        "report, scan, work_session, rate_limit_counter, staff_session, institution"
    )
