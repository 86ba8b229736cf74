"""Create items, warranties, repairs, photos, tombstones and sync states."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem

revision = "0004"
down_revision = "0003"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "sync_states",
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("epoch", sa.Uuid, nullable=False, server_default=sa.func.gen_random_uuid()),
        sa.Column("revision", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column("record_count", sa.Integer, nullable=False, server_default="0"),
    )
    create_revisioned_table(
        "items",
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("currency", sa.Text, nullable=False),
        sa.Column("fix_priority", sa.String(32), nullable=False),
        sa.Column("brand", sa.Text),
        sa.Column("model_number", sa.Text),
        sa.Column("serial_number", sa.Text),
        sa.Column("purchase_date", sa.Date),
        sa.Column("purchase_price", sa.Text),
        sa.Column("store", sa.Text),
        sa.Column("condition_notes", sa.Text),
        sa.Column("import_key", sa.Text),
    )
    create_item_child_table(
        "warranties",
        sa.Column("provider", sa.Text, nullable=False),
        sa.Column("coverage", sa.Text, nullable=False),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("end_date", sa.Date),
        sa.Column("length_months", sa.Integer),
        sa.Column("reminder", sa.Boolean, nullable=False),
        sa.Column("receipt_photo_id", sa.Uuid),
    )
    create_item_child_table(
        "repairs",
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("business_id", sa.Uuid),
        sa.Column("business_name", sa.Text, nullable=False),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("cost", sa.Text),
        sa.Column("outcome", sa.String(32), nullable=False),
    )
    create_item_child_table(
        "photos",
        sa.Column("repair_id", sa.Uuid, index=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
    )
    create_revisioned_table("tombstones", sa.Column("type", sa.String(32), primary_key=True))


def downgrade() -> None:
    for table_name in ("tombstones", "photos", "repairs", "warranties", "items", "sync_states"):
        op.drop_table(table_name)


def create_revisioned_table(table_name: str, *columns: SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        *columns,
    )
    op.create_index(
        f"ix_{table_name}_owner_id_revision",
        table_name,
        ["owner_id", "revision"],
        postgresql_where="revision IS NOT NULL",
    )


def create_item_child_table(table_name: str, *columns: SchemaItem) -> None:
    create_revisioned_table(
        table_name,
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("item_id", sa.Uuid, nullable=False, index=True),
        sa.ForeignKeyConstraint(["owner_id", "item_id"], ["items.owner_id", "items.id"]),
        *columns,
    )
