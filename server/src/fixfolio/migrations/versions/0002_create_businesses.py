"""Create businesses, postcodes and invites."""

import sqlalchemy as sa
from alembic import op

from fixfolio.businesses.geometry import UNIT_VECTOR_SQL, Cube

revision = "0002"
down_revision = "0001"

CATEGORIES = ("phone", "computer", "bike", "fashion_leather", "game_console")


def upgrade() -> None:
    # Both extensions are trusted, so the database owner can create them without a superuser.
    op.execute("CREATE EXTENSION IF NOT EXISTS cube")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("categories", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column(
            "unit_vector", Cube, sa.Computed(UNIT_VECTOR_SQL, persisted=True), nullable=False
        ),
        sa.Column("postcode", sa.Text, nullable=False, server_default=""),
        sa.Column("address", sa.Text, nullable=False, server_default=""),
        sa.Column("hours_text", sa.Text, nullable=False, server_default=""),
        sa.Column("description", sa.Text, nullable=False, server_default=""),
        sa.Column("phone", sa.Text),
        sa.Column("website", sa.Text),
        sa.Column("is_independent", sa.Boolean, nullable=False, server_default="t"),
        sa.Column("is_paused", sa.Boolean, nullable=False, server_default="f"),
        sa.Column("active", sa.Boolean, nullable=False, server_default="t"),
        sa.Column("deactivated_at", sa.DateTime(timezone=True)),
        sa.Column("import_key", sa.Text, unique=True),
    )
    op.create_index(
        "ix_businesses_name",
        "businesses",
        ["name"],
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops"},
    )
    for category in CATEGORIES:
        op.create_index(
            f"ix_businesses_unit_vector_{category}",
            "businesses",
            ["unit_vector"],
            postgresql_using="gist",
            postgresql_where=f"active AND '{category}' = ANY (categories)",
        )
    op.create_foreign_key("fk_users_business_id", "users", "businesses", ["business_id"], ["id"])
    op.create_table(
        "postcodes",
        sa.Column("code", sa.Text(collation="C"), primary_key=True),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
    )
    op.create_table(
        "invites",
        sa.Column("code_hash", sa.Text, primary_key=True),
        sa.Column("business_id", sa.Uuid, sa.ForeignKey("businesses.id"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("redeemed_by_id", sa.Uuid, sa.ForeignKey("users.id")),
    )


def downgrade() -> None:
    op.drop_table("invites")
    op.drop_table("postcodes")
    op.drop_constraint("fk_users_business_id", "users")
    op.drop_table("businesses")
