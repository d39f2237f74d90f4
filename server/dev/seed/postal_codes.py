from balcao.postal_codes.models import PostalCodeEntry
from dev.seed.demo import Demo

DEMO_CITY_STREETS = [
    ("13990000", "Rua do Comércio", "Centro"),
    ("13990010", "Rua das Acácias", "Centro"),
    ("13990020", "Praça da Matriz", "Centro"),
    ("13990030", "Rua Sete de Setembro", "Centro"),
    ("13990100", "Avenida dos Ipês", "Jardim Primavera"),
    ("13990110", "Rua das Hortênsias", "Jardim Primavera"),
    ("13990200", "Rua da Estação", "Vila Ferroviária"),
    ("13990210", "Travessa dos Maquinistas", "Vila Ferroviária"),
    ("13990300", "Alameda das Palmeiras", "Parque das Águas"),
    ("13990310", "Rua das Nascentes", "Parque das Águas"),
    ("13990400", "Estrada da Represa", "Recanto da Represa"),
]
OTHER_ADDRESSES = [
    ("01001000", "Praça da Sé", "Sé", "São Paulo", "SP"),
    ("01310100", "Avenida Paulista", "Bela Vista", "São Paulo", "SP"),
    # A fictional single-code town.
    ("13999000", None, None, "Serra Mansa", "SP"),
]


async def seed_postal_codes(demo: Demo) -> None:
    demo_city_addresses = [(*street, "Vale Sereno", "SP") for street in DEMO_CITY_STREETS]
    demo.session.add_all(
        PostalCodeEntry(code=code, street=street, district=district, city=city, state=state)
        for code, street, district, city, state in [*demo_city_addresses, *OTHER_ADDRESSES]
    )
