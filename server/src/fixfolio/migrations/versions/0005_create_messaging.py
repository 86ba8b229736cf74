"""Create threads, messages and reports."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0005"
down_revision = "0004"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("business_id", sa.Uuid, sa.ForeignKey("businesses.id"), nullable=False),
        sa.Column("item_id", sa.Uuid),
        sa.Column("item_snapshot", JSONB),
        sa.Column("shared_phone", sa.Text),
        sa.Column("shared_email", sa.Text),
        sa.Column("created_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
        sa.Column("last_message_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
        sa.Column("last_sequence", sa.Integer, nullable=False, server_default="0"),
        sa.Column("has_business_reply", sa.Boolean, nullable=False, server_default="f"),
        sa.Column("is_closed", sa.Boolean, nullable=False, server_default="f"),
        sa.Column("unread_owner", sa.Integer, nullable=False, server_default="0"),
        sa.Column("owner_read_sequence", sa.Integer, nullable=False, server_default="0"),
        sa.Column("owner_mailed_sequence", sa.Integer, nullable=False, server_default="0"),
        sa.Column("is_blocked_by_owner", sa.Boolean, nullable=False, server_default="f"),
        sa.Column("unread_business", sa.Integer, nullable=False, server_default="0"),
        sa.Column("business_read_sequence", sa.Integer, nullable=False, server_default="0"),
        sa.Column("business_mailed_sequence", sa.Integer, nullable=False, server_default="0"),
        sa.Column("is_blocked_by_business", sa.Boolean, nullable=False, server_default="f"),
    )
    for role in ("owner", "business"):
        columns = [f"{role}_id", "last_message_at", "id"]
        op.create_index(f"ix_threads_{role}", "threads", columns)
        op.create_index(
            f"ix_threads_{role}_unread", "threads", columns, postgresql_where=f"unread_{role} > 0"
        )

    op.create_table(
        "messages",
        sa.Column("thread_id", sa.Uuid, sa.ForeignKey("threads.id"), primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("sequence", sa.Integer, nullable=False),
        sa.Column("sender_id", sa.Uuid, sa.ForeignKey("users.id"), index=True),
        sa.Column("sender_role", sa.String(32), nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("photo_ids", ARRAY(sa.Uuid), nullable=False),
        sa.Column("sent_at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("thread_id", "sequence"),
    )
    op.create_table(
        "message_photos",
        sa.Column(
            "photo_id",
            sa.Uuid,
            sa.ForeignKey("photo_files.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("thread_id", sa.Uuid, sa.ForeignKey("threads.id"), primary_key=True),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("thread_id", sa.Uuid, sa.ForeignKey("threads.id"), nullable=False),
        sa.Column("last_sequence", sa.Integer, nullable=False),
        sa.Column("reporter_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("reported_user_id", sa.Uuid, sa.ForeignKey("users.id"), index=True),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("details", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False, server_default=sa.func.now()),
        sa.Column("is_mailed", sa.Boolean, nullable=False, server_default="f"),
    )


def downgrade() -> None:
    op.drop_table("reports")
    op.drop_table("message_photos")
    op.drop_table("messages")
    op.drop_table("threads")
