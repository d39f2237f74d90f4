from datetime import date, timedelta
from decimal import Decimal

from balcao.brazil.identifiers import complete_cnpj, complete_cpf
from balcao.brazil.text import normalize_search_text
from balcao.core.clock import get_union_today
from balcao.core.passwords import hash_password
from balcao.dependents.models import Dependent, Kinship
from balcao.members.models import Employer, Member, MemberStatus, PaymentMethod
from balcao.members.photos import set_member_photo
from dev.factories import build_member
from dev.seed.assets import read_portrait
from dev.seed.demo import Demo, read_demo_accounts

OTHER_MEMBER_COUNT = 120
EMPLOYER_NAMES = [
    "Supermercados Boa Praça",
    "Lojas Girassol",
    "Drogaria Santa Clara",
    "Magazine Horizonte",
    "Calçados Passo Firme",
    "Atacadão do Vale",
    "Papelaria Aquarela",
    "Casa & Obra Materiais",
]
FIRST_NAMES = ["Ana", "Bruno", "Camila", "Diego", "Elaine", "Fábio", "Gisele", "Heitor", "Íris"]
FIRST_NAMES += ["João", "Kátia", "Leandro", "Márcia", "Nélson", "Patrícia", "Rafael", "Simone"]
SURNAMES = ["Araújo", "Barbosa", "Cardoso", "Conceição", "Dias", "Ferreira", "Gonçalves", "Lopes"]
SURNAMES += ["Martins", "Nascimento", "Oliveira", "Ribeiro", "Santos", "Silva", "Teixeira"]
JOB_TITLES = ["Atendente", "Balconista", "Caixa", "Estoquista", "Gerente de loja", "Fiscal de loja"]

# Scenario: name, job title and portrait.
SCENARIO_PROFILES = {
    "active": ("Mariana Alves Rocha", "Operadora de caixa", "mariana"),
    "new": ("Tiago Mendes Prado", "Repositor", None),
    "expired": ("Cláudia Ramos Viana", "Vendedora", "woman-2"),
    "suspended": ("Roberto Farias Neto", "Estoquista", "man-2"),
    "payroll": ("Luciana Braga Souza", "Fiscal de caixa", "woman-3"),
}


def build_email(name: str) -> str:
    return f"{normalize_search_text(name).replace(' ', '.')}@example.org"


def build_other_member(demo: Demo, index: int, employers: list[Employer]) -> Member:
    today = get_union_today()
    name = " ".join([demo.random.choice(FIRST_NAMES), *demo.random.sample(SURNAMES, 2)])
    status = demo.random.choices(list(MemberStatus), weights=[92, 5, 3])[0]
    return build_member(
        cpf=complete_cpf(f"{310_000_000 + index * 731_017}"),
        registration_number=f"{47_000 + index * 7:06}",
        name=name,
        email=build_email(name) if index % 3 else None,
        phone=f"1999555{1000 + index}",
        birth_date=today - timedelta(days=demo.random.randint(19 * 365, 60 * 365)),
        member_since=today - timedelta(days=demo.random.randint(400, 15 * 365)),
        employer=demo.random.choice(employers),
        job_title=demo.random.choice(JOB_TITLES),
        card_expiry=date(today.year, 12, 31),
        status=status,
        status_reason=None if status is MemberStatus.ACTIVE else "Saiu da categoria",
        payment_method=PaymentMethod.PAYROLL if index % 4 == 0 else PaymentMethod.SLIP,
        fee_amount=Decimal("25.00") if index % 20 == 1 else None,
        password_hash=None,
        number=str(demo.random.randint(10, 900)),
    )


async def seed_scenario_members(demo: Demo, employer: Employer) -> None:
    today = get_union_today()
    scenario_values = {
        "new": {"member_since": today},
        "expired": {"card_expiry": today - timedelta(days=1)},
        "suspended": {"status": MemberStatus.SUSPENDED, "status_reason": "Cadastro em revisão"},
        "payroll": {"payment_method": PaymentMethod.PAYROLL},
    }
    for index, account in enumerate(read_demo_accounts()["members"]):
        name, job_title, portrait = SCENARIO_PROFILES[account["scenario"]]
        values = {"card_expiry": date(today.year, 12, 31), "member_since": date(2019, 3, 11)}
        member = build_member(
            cpf=account["cpf"],
            password_hash=await hash_password(account["password"]),
            registration_number=f"{48_213 + index:06}",
            name=name,
            email=build_email(name),
            job_title=job_title,
            employer=employer,
            **values | scenario_values.get(account["scenario"], {}),  # type: ignore[operator]
        )
        demo.session.add(member)
        await demo.session.flush()
        if portrait:
            await set_member_photo(
                demo.session, demo.runtime.media, member, read_portrait(portrait)
            )
        demo.members_by_scenario[account["scenario"]] = member


async def seed_dependents(demo: Demo) -> None:
    year = get_union_today().year
    for first_name, kinship, birth_date, cpf in [
        ("Lucas", Kinship.CHILD, date(year - 8, 4, 22), None),
        ("Paulo", Kinship.SPOUSE, date(year - 38, 9, 3), complete_cpf("284615093")),
    ]:
        dependent = Dependent(
            member_id=demo.members_by_scenario["active"].id,
            name=f"{first_name} Alves Rocha",
            kinship=kinship,
            birth_date=birth_date,
            cpf=cpf,
            photo_path=await demo.runtime.media.save(read_portrait(first_name.lower()), ".jpg"),
        )
        demo.session.add(dependent)
        demo.dependents_by_first_name[first_name] = dependent


async def seed_members(demo: Demo) -> None:
    employers = [
        Employer(name=name, cnpj=complete_cnpj(f"{73_500_000 + index * 10_471}0001"))
        for index, name in enumerate(EMPLOYER_NAMES)
    ]
    demo.other_members = [
        build_other_member(demo, index, employers) for index in range(OTHER_MEMBER_COUNT)
    ]
    demo.session.add_all(demo.other_members)
    await seed_scenario_members(demo, employers[0])
    await seed_dependents(demo)
