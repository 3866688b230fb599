"""Create the tables of the built-in library system."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

CODE_POINT_TEXT = sa.Text(collation="C")
TIMESTAMP = sa.DateTime(timezone=True)


def create_institution_column() -> sa.Column[str]:
    return sa.Column("institution_id", sa.String, sa.ForeignKey("institution.id"), nullable=False)


def create_reference_column(name: str, table_name: str) -> sa.Column[int]:
    return sa.Column(name, sa.Integer, sa.ForeignKey(f"{table_name}.id"), nullable=False)


def upgrade() -> None:
    create_branch_tables()
    create_catalog_record_table()
    create_item_table()
    create_circulation_tables()


def create_branch_tables() -> None:
    op.create_table(
        "branch",
        sa.Column("id", sa.Integer, primary_key=True),
        create_institution_column(),
        sa.Column("name", sa.String, nullable=False),
        sa.UniqueConstraint("institution_id", "name", name="uq_branch_name"),
    )
    op.create_table(
        "shelving_location",
        sa.Column("branch_id", sa.Integer, sa.ForeignKey("branch.id"), primary_key=True),
        sa.Column("name", CODE_POINT_TEXT, primary_key=True),
    )
    op.create_table(
        "staff_account",
        sa.Column("id", sa.Integer, primary_key=True),
        create_institution_column(),
        sa.Column("username", sa.String, nullable=False),
        sa.Column("password_hash", sa.String, nullable=False),
        sa.Column("display_name", sa.String, nullable=False),
        sa.Column("roles", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("branch_id", sa.Integer, sa.ForeignKey("branch.id")),
        sa.Column("disabled", sa.Boolean, nullable=False),
        sa.UniqueConstraint("institution_id", "username", name="uq_staff_account_username"),
    )


def create_catalog_record_table() -> None:
    op.create_table(
        "catalog_record",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("institution_id", CODE_POINT_TEXT, nullable=False),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("author", sa.String, nullable=False),
        sa.Column("format", sa.String, nullable=False),
        sa.Column("isbn", sa.String),
        sa.Column("publisher", sa.String),
        sa.Column("publication_year", sa.Integer),
        sa.Column("normalized_title", CODE_POINT_TEXT, nullable=False),
        sa.Column("search_terms", sa.ARRAY(CODE_POINT_TEXT), nullable=False),
        sa.Index("ix_catalog_record_title", "institution_id", "normalized_title", "format"),
        sa.Index("ix_catalog_record_search_terms", "search_terms", postgresql_using="gin"),
    )


def create_item_table() -> None:
    location_key = ["shelving_location.branch_id", "shelving_location.name"]
    op.create_table(
        "item",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("institution_id", CODE_POINT_TEXT, nullable=False),
        sa.Column("barcode", CODE_POINT_TEXT, nullable=False),
        sa.Column("catalog_record_id", sa.Uuid, sa.ForeignKey("catalog_record.id"), nullable=False),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("author", sa.String, nullable=False),
        sa.Column("format", sa.String, nullable=False),
        sa.Column("call_number", sa.String, nullable=False),
        sa.Column("volume", sa.String),
        sa.Column("copy_number", sa.String),
        sa.Column("normalized_call_number", CODE_POINT_TEXT, nullable=False),
        sa.Column("search_call_number", CODE_POINT_TEXT, nullable=False),
        sa.Column("branch_id", sa.Integer, nullable=False),
        sa.Column("permanent_location", CODE_POINT_TEXT, nullable=False),
        sa.Column("temporary_location", CODE_POINT_TEXT),
        sa.Column("status", sa.String, nullable=False),
        sa.Column("has_open_hold", sa.Boolean, nullable=False, server_default="false"),
        sa.UniqueConstraint("barcode", "institution_id", name="uq_item_barcode"),
        sa.ForeignKeyConstraint(
            ["branch_id", "permanent_location"], location_key, name="fk_item_permanent_location"
        ),
        sa.ForeignKeyConstraint(
            ["branch_id", "temporary_location"], location_key, name="fk_item_temporary_location"
        ),
        sa.Index("ix_item_catalog_record_id", "catalog_record_id"),
        sa.Index("ix_item_search_call_number", "search_call_number", "institution_id", "format"),
        sa.Index("ix_item_locations", "branch_id", "temporary_location", "permanent_location"),
        sa.Index(
            "ix_item_to_pull",
            "branch_id",
            postgresql_where=sa.text("has_open_hold AND status = 'available'"),
        ),
        sa.Index(
            "ix_item_shelf_order",
            "branch_id",
            sa.text("coalesce(temporary_location, permanent_location)"),
            "normalized_call_number",
            "barcode",
        ),
        sa.Index(
            "ix_item_relocated_shelf_order",
            "branch_id",
            "permanent_location",
            "normalized_call_number",
            "barcode",
            postgresql_where=sa.text("temporary_location <> permanent_location"),
        ),
    )


def create_circulation_tables() -> None:
    is_open_loan = sa.text("returned_at IS NULL")
    op.create_table(
        "patron",
        sa.Column("id", sa.Integer, primary_key=True),
        create_institution_column(),
        sa.Column("barcode", CODE_POINT_TEXT, nullable=False),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("email", sa.String),
        sa.Column("block_reason", sa.String),
        sa.UniqueConstraint("barcode", "institution_id", name="uq_patron_barcode"),
    )
    op.create_table(
        "loan",
        sa.Column("id", sa.Integer, primary_key=True),
        create_reference_column("item_id", "item"),
        create_reference_column("patron_id", "patron"),
        create_reference_column("branch_id", "branch"),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("due_at", TIMESTAMP, nullable=False),
        sa.Column("returned_at", TIMESTAMP),
        sa.Index("uq_loan_open_item", "item_id", unique=True, postgresql_where=is_open_loan),
        sa.Index("ix_loan_open_patron", "patron_id", postgresql_where=is_open_loan),
    )
    op.create_table(
        "hold",
        sa.Column("id", sa.Integer, primary_key=True),
        create_institution_column(),
        create_reference_column("item_id", "item"),
        create_reference_column("patron_id", "patron"),
        create_reference_column("pickup_branch_id", "branch"),
        sa.Column("hold_type", sa.String, nullable=False),
        sa.Column("external", sa.Boolean, nullable=False),
        sa.Column("staff_note", sa.String),
        sa.Column("state", sa.String, nullable=False),
        sa.Index(
            "uq_hold_open_item_patron",
            "item_id",
            "patron_id",
            unique=True,
            postgresql_where=sa.text("state = 'open'"),
        ),
        sa.Index(
            "ix_hold_cancelled",
            "institution_id",
            postgresql_where=sa.text("state IN ('cancelled', 'cancelledAfterTrapping')"),
        ),
    )


def downgrade() -> None:
    for table_name in (
        "hold",
        "loan",
        "patron",
        "item",
        "catalog_record",
        "staff_account",
        "shelving_location",
        "branch",
    ):
        op.drop_table(table_name)
