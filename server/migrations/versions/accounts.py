"""Members, staff, their credentials and the union's settings."""

import sqlalchemy as sa
from alembic import op

revision = "accounts"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "attempt_counters",
        sa.Column("key_digest", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_digest", name=op.f("attempt_counters_pkey")),
    )
    op.create_table(
        "employers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(normalize(name, NFKD), '[\\u0300-\\u036f]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("cnpj", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("employers_pkey")),
        sa.UniqueConstraint("cnpj", name=op.f("employers_cnpj_key")),
    )
    op.create_index(op.f("employers_search_name_index"), "employers", ["search_name"], unique=False)
    op.create_table(
        "idempotency_keys",
        sa.Column("request_digest", sa.LargeBinary(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("request_digest", name=op.f("idempotency_keys_pkey")),
    )
    op.create_table(
        "outgoing_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("encrypted_body", sa.LargeBinary(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("outgoing_emails_pkey")),
    )
    op.create_index(
        op.f("outgoing_emails_next_attempt_at_index"),
        "outgoing_emails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "staff_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "administrator",
                "front_desk",
                "clinic",
                "treasury",
                "communications",
                name="staffrole",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("staff_accounts_pkey")),
        sa.UniqueConstraint("email", name=op.f("staff_accounts_email_key")),
    )
    op.create_table(
        "union_settings",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("cnpj", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("whatsapp", sa.Text(), nullable=True),
        sa.Column("website_url", sa.Text(), nullable=True),
        sa.Column("instagram_url", sa.Text(), nullable=True),
        sa.Column("facebook_url", sa.Text(), nullable=True),
        sa.Column("termination_approval_url", sa.Text(), nullable=True),
        sa.Column("complaint_url", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("complement", sa.Text(), nullable=True),
        sa.Column("district", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=True),
        sa.CheckConstraint("id = 1", name=op.f("union_settings_single_row_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("union_settings_pkey")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cpf", sa.Text(), nullable=False),
        sa.Column("registration_number", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(normalize(name, NFKD), '[\\u0300-\\u036f]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column("employer_id", sa.Uuid(), nullable=True),
        sa.Column("job_title", sa.Text(), nullable=True),
        sa.Column("admission_date", sa.Date(), nullable=True),
        sa.Column("member_since", sa.Date(), nullable=True),
        sa.Column("card_expiry", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "suspended",
                "cancelled",
                name="memberstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_reason", sa.Text(), nullable=True),
        sa.Column(
            "payment_method",
            sa.Enum("slip", "payroll", name="paymentmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("fee_amount", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("complement", sa.Text(), nullable=True),
        sa.Column("district", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=True),
        sa.CheckConstraint("cpf ~ '^[0-9]{11}$'", name=op.f("members_cpf_check")),
        sa.CheckConstraint(
            "registration_number ~ '^[0-9A-Z./-]{1,20}$'",
            name=op.f("members_registration_number_check"),
        ),
        sa.CheckConstraint("fee_amount > 0", name=op.f("members_fee_amount_check")),
        sa.ForeignKeyConstraint(
            ["employer_id"], ["employers.id"], name=op.f("members_employer_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("members_pkey")),
        sa.UniqueConstraint("cpf", name=op.f("members_cpf_key")),
        sa.UniqueConstraint("registration_number", name=op.f("members_registration_number_key")),
    )
    op.create_index(op.f("members_email_index"), "members", ["email"], unique=False)
    op.create_index(op.f("members_employer_id_index"), "members", ["employer_id"], unique=False)
    op.create_index(op.f("members_search_name_index"), "members", ["search_name"], unique=False)
    op.create_index(
        "members_search_name_trigram_index",
        "members",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_table(
        "staff_sessions",
        sa.Column("token_digest", sa.LargeBinary(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_accounts.id"], name=op.f("staff_sessions_staff_id_fkey")
        ),
        sa.PrimaryKeyConstraint("token_digest", name=op.f("staff_sessions_pkey")),
    )
    op.create_index(
        op.f("staff_sessions_staff_id_index"), "staff_sessions", ["staff_id"], unique=False
    )
    op.create_table(
        "access_codes",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("email", "front_desk", name="codechannel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("code_digest", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("access_codes_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("member_id", "channel", name=op.f("access_codes_pkey")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "write",
                "view",
                "export",
                "disclosure",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "search_description",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(normalize(description, NFKD), '[\\u0300-\\u036f]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("audit_entries_member_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_accounts.id"], name=op.f("audit_entries_staff_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("audit_entries_pkey")),
    )
    op.create_index(
        op.f("audit_entries_created_at_index"), "audit_entries", ["created_at"], unique=False
    )
    op.create_index(
        op.f("audit_entries_member_id_index"), "audit_entries", ["member_id"], unique=False
    )
    op.create_index(
        op.f("audit_entries_staff_id_index"), "audit_entries", ["staff_id"], unique=False
    )
    op.create_table(
        "dependents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column(
            "kinship",
            sa.Enum(
                "spouse",
                "child",
                "stepchild",
                "parent",
                "other",
                name="kinship",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("cpf", sa.Text(), nullable=True),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("dependents_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("dependents_pkey")),
    )
    op.create_index(
        "dependents_family_cpf_index",
        "dependents",
        ["member_id", "cpf"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(op.f("dependents_member_id_index"), "dependents", ["member_id"], unique=False)
    op.create_table(
        "member_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("member_sessions_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("member_sessions_pkey")),
    )
    op.create_index(
        op.f("member_sessions_member_id_index"), "member_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_digest", sa.LargeBinary(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["member_sessions.id"],
            name=op.f("refresh_tokens_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_digest", name=op.f("refresh_tokens_pkey")),
    )
    op.create_index(
        op.f("refresh_tokens_session_id_index"), "refresh_tokens", ["session_id"], unique=False
    )
    op.execute(
        "INSERT INTO union_settings (id, name, time_zone) "
        "VALUES (1, 'Sindicato', 'America/Sao_Paulo')"
    )
