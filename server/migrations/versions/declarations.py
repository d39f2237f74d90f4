"""Declaration types, with their defaults, and requests."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import sqlalchemy as sa
from alembic import op

revision = "declarations"
down_revision = "clinic"

DEFAULT_TYPES = [
    {
        "name": "Declaração de filiação",
        "description": "Comprova o vínculo com o sindicato.",
        "template": "Declaramos, para os devidos fins, que {beneficiario} está inscrito(a) no "
        "{sindicato} sob a matrícula {matricula}.\n\nNesta data, a filiação está {situacao}.",
    },
    {
        "name": "Declaração para convênio",
        "description": "Para pedir desconto em escolas, faculdades e outros parceiros.",
        "template": "Declaramos, para fins de uso de convênio, que {beneficiario} está inscrito(a) "
        "no {sindicato} sob a matrícula {matricula}.\n\nNesta data, a filiação está {situacao} e a "
        "validade da carteirinha é {validade}.",
    },
    {
        "name": "Declaração de tempo de filiação",
        "description": "Mostra a data em que a filiação começou.",
        "template": "Declaramos, para os devidos fins, que {beneficiario} está inscrito(a) no "
        "{sindicato} sob a matrícula {matricula}.\n\nA filiação do titular começou em "
        "{socio_desde} e, nesta data, está {situacao}.",
    },
    {
        "name": "Declaração de comparecimento",
        "description": "Comprova sua ida ao sindicato. Informe o dia e o horário nas observações.",
        "template": "Declaramos, para os devidos fins, que {beneficiario} compareceu ao "
        "{sindicato} no dia {dia}, das {hora de chegada} às {hora de saída}.",
    },
]


def upgrade() -> None:
    types_table = op.create_table(
        "declaration_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("template", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("declaration_types_pkey")),
        sa.UniqueConstraint("name", name=op.f("declaration_types_name_key")),
    )
    op.create_table(
        "declaration_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("dependent_id", sa.Uuid(), nullable=True),
        sa.Column("type_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "in_progress",
                "ready",
                "rejected",
                name="declarationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("clerk_name", sa.Text(), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("file_path", sa.Text(), nullable=True),
        sa.Column("verification_code", sa.Text(), nullable=True),
        sa.Column("issued_text", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(status = 'ready') = (file_path IS NOT NULL)",
            name=op.f("declaration_requests_file_check"),
        ),
        sa.CheckConstraint(
            "(status = 'rejected') = (rejection_reason IS NOT NULL)",
            name=op.f("declaration_requests_reason_check"),
        ),
        sa.CheckConstraint(
            "(verification_code IS NULL) = (issued_text IS NULL)",
            name=op.f("declaration_requests_issue_check"),
        ),
        sa.ForeignKeyConstraint(
            ["dependent_id"], ["dependents.id"], name=op.f("declaration_requests_dependent_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("declaration_requests_member_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["type_id"], ["declaration_types.id"], name=op.f("declaration_requests_type_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("declaration_requests_pkey")),
        sa.UniqueConstraint(
            "verification_code", name=op.f("declaration_requests_verification_code_key")
        ),
    )
    op.create_index(
        op.f("declaration_requests_dependent_id_index"),
        "declaration_requests",
        ["dependent_id"],
        unique=False,
    )
    op.create_index(
        op.f("declaration_requests_member_id_created_at_index"),
        "declaration_requests",
        ["member_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("declaration_requests_status_created_at_index"),
        "declaration_requests",
        ["status", "created_at"],
        unique=False,
    )
    # Types are listed by creation time.
    now = datetime.now(UTC)
    rows = [
        {"id": uuid4(), "created_at": now + timedelta(microseconds=index), "is_active": True} | row
        for index, row in enumerate(DEFAULT_TYPES)
    ]
    op.bulk_insert(types_table, rows)
