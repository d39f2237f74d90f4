"""The membership agreement, applications and deletion requests."""

import sqlalchemy as sa
from alembic import op

revision = "applications"
down_revision = "fees"

FIRST_AGREEMENT = """Peço minha filiação ao sindicato e declaro que as informações deste pedido \
são verdadeiras.

Concordo em cumprir o estatuto e em pagar a mensalidade definida em assembleia, por boleto ou por \
desconto em folha. Posso pedir minha desfiliação a qualquer momento.

Autorizo o sindicato a usar meus dados pessoais, inclusive a informação de que sou filiado, para \
manter meu cadastro, emitir a carteirinha e prestar seus serviços, conforme a política de \
privacidade. Posso retirar esta autorização pedindo a exclusão da minha conta."""


def upgrade() -> None:
    op.create_table(
        "agreements",
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("version", name=op.f("agreements_pkey")),
    )
    op.create_table(
        "membership_applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cpf", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("employer", sa.Text(), nullable=False),
        sa.Column("job_title", sa.Text(), nullable=False),
        sa.Column("admission_date", sa.Date(), nullable=False),
        sa.Column("agreement_version", sa.Text(), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="applicationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("complement", sa.Text(), nullable=True),
        sa.Column("district", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agreement_version"],
            ["agreements.version"],
            name=op.f("membership_applications_agreement_version_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("membership_applications_pkey")),
    )
    op.create_index(
        op.f("membership_applications_cpf_index"), "membership_applications", ["cpf"], unique=False
    )
    op.create_index(
        "membership_applications_pending_cpf_index",
        "membership_applications",
        ["cpf"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("membership_applications_status_created_at_index"),
        "membership_applications",
        ["status", "created_at"],
        unique=False,
    )
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("app", "web", name="deletionsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("contact", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "completed",
                "dismissed",
                name="deletionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("deletion_requests_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("deletion_requests_pkey")),
    )
    op.create_index(
        "deletion_requests_pending_index",
        "deletion_requests",
        ["member_id", "source"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.execute(
        sa.text(
            "INSERT INTO agreements (version, text, published_at) VALUES ('1', :text, now())"
        ).bindparams(text=FIRST_AGREEMENT)
    )
