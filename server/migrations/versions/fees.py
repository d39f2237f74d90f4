"""Fees, the statement, slips, payments and the treasury's settings."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "fees"
down_revision = "declarations"

MONEY = sa.Numeric(10, 2)
TOTAL = sa.Numeric(18, 2)
CHOICE = sa.String(40)
TIMESTAMP = sa.DateTime(timezone=True)

REFUSE_CHANGE_FUNCTION = """
CREATE FUNCTION refuse_statement_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'statement_entries is append-only';
END $$
"""
# The trigger's argument is 1 for the rows that a statement adds and -1 for those that it removes.
ADD_TOTALS_FUNCTION = """
CREATE FUNCTION add_fee_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    factor integer := TG_ARGV[0];
BEGIN
    INSERT INTO fee_totals AS totals
    SELECT reference_month, due_date, coalesce(employer_id, '00000000-0000-0000-0000-000000000000'),
        payment_method, status, factor * count(*), factor * sum(amount),
        factor * sum(outstanding_amount), factor * sum(paid_amount)
    FROM changed_fees
    GROUP BY 1, 2, 3, 4, 5
    ON CONFLICT ON CONSTRAINT fee_totals_pkey DO UPDATE SET
        fee_count = totals.fee_count + excluded.fee_count,
        amount = totals.amount + excluded.amount,
        outstanding_amount = totals.outstanding_amount + excluded.outstanding_amount,
        paid_amount = totals.paid_amount + excluded.paid_amount;
    RETURN NULL;
END $$
"""


def define_required(name: str, *arguments: Any, **options: Any) -> sa.Column[Any]:
    return sa.Column(name, *arguments, nullable=False, **options)


def create_record_table(name: str, *elements: sa.schema.SchemaItem) -> None:
    id_column = sa.Column("id", sa.Uuid(), primary_key=True)
    op.create_table(name, id_column, define_required("created_at", TIMESTAMP), *elements)


def upgrade() -> None:
    create_settings_tables()
    create_fee_table()
    create_statement_table()
    create_total_table()
    create_slip_tables()
    create_payment_tables()


def create_settings_tables() -> None:
    text_names = ("agency", "agency_digit", "beneficiary_code", "account_number", "account_digit")
    create_record_table(
        "bank_accounts",
        define_required("bank_code", CHOICE),
        *(define_required(name, sa.Text()) for name in (*text_names, "wallet", "wallet_variation")),
        define_required("next_slip_number", sa.Integer()),
        define_required("next_remittance_number", sa.Integer()),
        sa.UniqueConstraint("bank_code", "beneficiary_code"),
    )
    op.create_table(
        "treasury_settings",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("standard_fee_amount", MONEY),
        define_required("due_day", sa.Integer()),
        define_required("is_due_next_month", sa.Boolean()),
        define_required("write_off_days", sa.Integer()),
        define_required("confirmation_business_days", sa.Integer()),
        define_required("payment_place", sa.Text()),
        sa.Column("pix_key", sa.Text()),
        sa.Column("bank_account_id", sa.Uuid(), sa.ForeignKey("bank_accounts.id")),
        sa.CheckConstraint("id = 1", name="single_row"),
    )
    op.execute(
        "INSERT INTO treasury_settings VALUES "
        "(1, NULL, 10, true, 60, 3, 'Em toda a rede bancária e seus correspondentes')"
    )


def create_fee_table() -> None:
    status = sa.Computed(
        "CASE WHEN outstanding_amount > 0 THEN 'open' "
        "WHEN paid_at IS NULL THEN 'cancelled' ELSE 'paid' END",
        persisted=True,
    )
    create_record_table(
        "fees",
        define_required("number", sa.BigInteger(), sa.Identity()),
        define_required("member_id", sa.Uuid(), sa.ForeignKey("members.id")),
        sa.Column("employer_id", sa.Uuid(), sa.ForeignKey("employers.id", ondelete="SET NULL")),
        define_required("payment_method", CHOICE),
        define_required("reference_month", sa.Date()),
        define_required("due_date", sa.Date()),
        define_required("amount", MONEY),
        define_required("outstanding_amount", MONEY),
        define_required("paid_amount", MONEY, server_default="0"),
        sa.Column("paid_at", sa.Date()),
        define_required("status", CHOICE, status),
        sa.UniqueConstraint("member_id", "reference_month"),
        sa.UniqueConstraint("reference_month", "number"),
        sa.CheckConstraint("extract(day FROM reference_month) = 1", name="reference_month"),
        sa.CheckConstraint("amount > 0 AND outstanding_amount >= 0", name="amounts"),
        sa.CheckConstraint(
            "CASE WHEN paid_at IS NULL THEN paid_amount = 0 ELSE outstanding_amount = 0 END",
            name="paid_in_full",
        ),
        sa.Index(None, "status", "reference_month", "number"),
        sa.Index(None, "employer_id", "reference_month"),
        sa.Index("fees_open_index", "member_id", postgresql_where=sa.text("status = 'open'")),
    )


def create_statement_table() -> None:
    op.create_table(
        "statement_entries",
        sa.Column("number", sa.BigInteger(), sa.Identity(), primary_key=True),
        define_required("id", sa.Uuid(), server_default=sa.func.gen_random_uuid()),
        define_required("member_id", sa.Uuid()),
        define_required("fee_id", sa.Uuid(), sa.ForeignKey("fees.id")),
        define_required("entry_date", sa.Date()),
        define_required("kind", CHOICE),
        define_required("amount", MONEY),
        sa.Column("reason", sa.Text()),
        sa.CheckConstraint("amount <> 0", name="amount"),
        sa.CheckConstraint("kind IN ('charge', 'payment') OR reason IS NOT NULL", name="reason"),
    )
    op.create_index(
        "statement_entries_member_index",
        "statement_entries",
        ["member_id", "entry_date", "number"],
        postgresql_include=["amount"],
    )
    op.execute(REFUSE_CHANGE_FUNCTION)
    op.execute(
        "CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON statement_entries "
        "EXECUTE FUNCTION refuse_statement_change()"
    )


def create_total_table() -> None:
    has_open_fees = sa.text("status = 'open' AND fee_count > 0")
    op.create_table(
        "fee_totals",
        sa.Column("reference_month", sa.Date(), primary_key=True),
        sa.Column("due_date", sa.Date(), primary_key=True),
        sa.Column("employer_id", sa.Uuid(), primary_key=True),
        sa.Column("payment_method", CHOICE, primary_key=True),
        sa.Column("status", CHOICE, primary_key=True),
        define_required("fee_count", sa.Integer()),
        define_required("amount", TOTAL),
        define_required("outstanding_amount", TOTAL),
        define_required("paid_amount", TOTAL),
        sa.Index(
            "fee_totals_open_index",
            "employer_id",
            postgresql_include=["due_date", "payment_method", "fee_count", "outstanding_amount"],
            postgresql_where=has_open_fees,
        ),
    )
    op.execute(ADD_TOTALS_FUNCTION)
    for event, rows in [("insert", "new"), ("update", "new"), ("update", "old"), ("delete", "old")]:
        op.execute(
            f"CREATE TRIGGER totals_{event}_{rows} AFTER {event} ON fees "
            f"REFERENCING {rows} TABLE AS changed_fees "
            f"EXECUTE FUNCTION add_fee_totals('{1 if rows == 'new' else -1}')"
        )


def create_slip_tables() -> None:
    create_record_table(
        "remittances",
        define_required("bank_account_id", sa.Uuid(), sa.ForeignKey("bank_accounts.id")),
        define_required("sequence_number", sa.Integer()),
        define_required("file_name", sa.Text()),
        define_required("media_path", sa.Text()),
        define_required("registration_count", sa.Integer()),
        define_required("write_off_count", sa.Integer()),
        define_required("registered_amount", TOTAL),
        sa.Column("voided_at", TIMESTAMP),
        sa.UniqueConstraint("bank_account_id", "sequence_number"),
    )
    create_record_table(
        "slips",
        define_required("fee_id", sa.Uuid(), sa.ForeignKey("fees.id"), index=True),
        define_required("status", CHOICE),
        sa.Column("bank_account_id", sa.Uuid(), sa.ForeignKey("bank_accounts.id")),
        sa.Column("nosso_numero", sa.Text()),
        sa.Column("remittance_id", sa.Uuid(), sa.ForeignKey("remittances.id")),
        sa.Column("digital_line", sa.Text()),
        sa.Column("amount", MONEY),
        *(sa.Column(name, sa.Date()) for name in ("issue_date", "due_date", "payable_until")),
        sa.Column("rejection_reason", sa.Text()),
        sa.CheckConstraint(
            "status IN ('pending', 'discarded') "
            "OR num_nulls(digital_line, amount, issue_date, due_date, payable_until) = 0",
            name="issued",
        ),
        sa.Index(None, "status", "created_at", "id"),
    )
    for name, columns, condition in [
        ("current", ["fee_id"], "status IN ('pending', 'sent', 'registered', 'rejected')"),
        ("nosso_numero", ["nosso_numero", "bank_account_id"], "nosso_numero IS NOT NULL"),
        ("imported_line", ["digital_line"], "nosso_numero IS NULL AND digital_line IS NOT NULL"),
    ]:
        where = sa.text(condition)
        op.create_index(
            f"slips_{name}_index", "slips", columns, unique=True, postgresql_where=where
        )


def create_payment_tables() -> None:
    is_applied = sa.text("status = 'applied'")
    create_record_table(
        "payments",
        define_required("source", CHOICE),
        sa.Column("import_key", sa.Text(collation="C"), unique=True),
        sa.Column("reference", sa.Text()),
        sa.Column("file_name", sa.Text()),
        define_required("paid_at", sa.Date()),
        *(define_required(name, MONEY) for name in ("amount", "interest", "discount")),
        define_required("status", CHOICE),
        sa.Column("review_reason", CHOICE),
        sa.Column("fee_id", sa.Uuid(), sa.ForeignKey("fees.id"), index=True),
        sa.Column("settled_amount", MONEY),
        sa.Column("note", sa.Text()),
        sa.CheckConstraint("amount >= 0", name="amount"),
        sa.CheckConstraint(
            "status <> 'applied' OR num_nulls(fee_id, settled_amount) = 0", name="applied"
        ),
        sa.CheckConstraint("status <> 'in_review' OR review_reason IS NOT NULL", name="in_review"),
        sa.Index("payments_applied_index", "fee_id", unique=True, postgresql_where=is_applied),
        sa.Index(None, "status", "paid_at", "id"),
    )
    counts = ("record", "registered", "rejected", "written_off", "paid", "review", "reversed")
    create_record_table(
        "return_imports",
        define_required("digest", sa.LargeBinary(), unique=True),
        define_required("file_name", sa.Text()),
        define_required("sequence_number", sa.Integer()),
        define_required("generation_date", sa.Date()),
        *(define_required(f"{name}_count", sa.Integer()) for name in counts),
        define_required("received_amount", TOTAL),
    )
