"""Create photo files."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "photo_files",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("uploader_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("remote_key", sa.Text, nullable=False),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        sa.Column("byte_count", sa.Integer, nullable=False),
        sa.Column("unreferenced_since", sa.DateTime(timezone=True)),
    )


def downgrade() -> None:
    op.drop_table("photo_files")
