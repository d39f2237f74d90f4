"""Partners' access keys, and the search over staff accounts."""

import sqlalchemy as sa
from alembic import op

revision = "partners"
down_revision = "imports"


def create_search_column(name: str, sql_expression: str) -> sa.Column[str]:
    normalized_text = (
        f"lower(regexp_replace(normalize({sql_expression}, NFKD), '[\\u0300-\\u036f]', '', 'g'))"
    )
    return sa.Column(name, sa.Text(), sa.Computed(normalized_text, persisted=True), nullable=False)


def upgrade() -> None:
    op.create_table(
        "partner_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("partner_name", sa.Text(), nullable=False),
        create_search_column("search_name", "partner_name"),
        sa.Column("key_digest", sa.LargeBinary(), nullable=False),
        sa.Column("key_suffix", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("partner_keys_pkey")),
        sa.UniqueConstraint("key_digest", name=op.f("partner_keys_key_digest_key")),
    )
    op.add_column("staff_accounts", create_search_column("search_text", "name || ' ' || email"))
