"""The plan of Vale Sereno, in meters east and north of the union's headquarters."""

from dataclasses import dataclass

from maptiles.geometry import Point


@dataclass(frozen=True)
class District:
    name: str
    center: Point
    grid_degrees: float
    main_street: str
    """Runs through `center`."""
    square_name: str


@dataclass(frozen=True)
class Area:
    name: str | None
    center: Point
    radius: float


# The centers of the first four districts are demo locations of the union.
DISTRICTS = (
    District("Centro", (0, 0), 14, "Rua do Comércio", "Praça da Matriz"),
    District("Jardim Primavera", (-1237, 1218), -24, "Avenida dos Ipês", "Praça das Flores"),
    District("Vila Ferroviária", (1237, -1162), 32, "Rua da Estação", "Largo da Estação"),
    District("Parque das Águas", (-1340, -1439), -12, "Alameda das Palmeiras", "Praça da Fonte"),
    District("Alto da Colina", (50, 1300), 0, "Avenida do Mirante", "Praça do Cruzeiro"),
    District("Vila Operária", (-1400, -100), 0, "Rua dos Tecelões", "Praça do Trabalho"),
    District("Santa Luzia", (1400, 100), -18, "Avenida Santa Luzia", "Praça da Capela"),
    District("Boa Vista", (0, -1450), 0, "Avenida Boa Vista", "Praça do Sol"),
)

# A district ends where one of these is nearer than its own center.
RURAL_CENTERS = (
    (1250, 1450),
    (0, 2550),
    (-1500, 2400),
    (-2450, 1250),
    (-2650, -250),
    (-2450, -1650),
    (-1400, -2550),
    (100, -2650),
    (1600, -2350),
    (2500, -1150),
    (2650, 300),
)

RIVER = (
    (2150, 1900),
    (1750, 1250),
    (950, 950),
    (750, 150),
    (450, -550),
    (-500, -600),
    (-950, -950),
    (-800, -1900),
    (-1900, -2700),
    (-3600, -2600),
    (-5500, -4800),
    (-11000, -7000),
)

RAILWAY = ((-3500, -11000), (-400, -3300), (700, -1650), (1900, -900), (3600, -600), (11000, 1800))

HIGHWAYS = {
    "Rodovia do Café": ((-11000, 4500), (-3600, 1100), (-2050, 350), (-1150, 480), (-750, 600),
                        (-500, 1100), (-650, 2400), (300, 4300), (1200, 11000)),
    "Rodovia dos Tropeiros": ((-1150, 488), (-700, 610), (0, 660), (700, 620), (1900, 750),
                              (3300, 300), (5200, -2400), (9000, -11000)),
}  # fmt: skip

RURAL_ROADS = {
    "Estrada da Represa": ((700, 620), (750, 1150), (1350, 1450), (1546, 1660), (1700, 2000),
                           (1500, 2700), (2300, 3600), (2600, 6000)),
    "Estrada do Engenho": ((620, -1950), (950, -2600), (700, -3500), (1800, -6000)),
    "Estrada das Paineiras": ((-1950, -850), (-2600, -1100), (-3400, -800), (-6000, -1500)),
}  # fmt: skip

PARKS = (
    Area("Parque do Sereno", (-880, -1130), 250),
    Area("Bosque Municipal", (380, 1620), 210),
    Area(None, (2150, 2050), 800),
    Area("Mata do Jequitibá", (-2500, 2150), 560),
    Area("Horto Florestal", (2450, -2050), 520),
    Area(None, (-2900, -2000), 380),
)

LAKES = (Area("Represa do Sereno", (2250, 1950), 430), Area(None, (420, 1560), 55))

PLACES = {"Recanto da Represa": (1150, 2000)}

FIRST_NAMES = (
    "Alzira", "Antônio", "Benedito", "Cecília", "Celso", "Dirce", "Elza", "Ernesto", "Geraldo",
    "Helena", "Irene", "Jandira", "João", "Lauro", "Lídia", "Nair", "Olavo", "Odete", "Raul",
    "Rosa", "Sebastião", "Teresa", "Vicente", "Zilda",
)  # fmt: skip

SURNAMES = (
    "Amaral", "Barros", "Bueno", "Camargo", "Campos", "Dias", "Faria", "Franco", "Leme", "Lima",
    "Matos", "Moraes", "Nunes", "Paiva", "Pires", "Prado", "Ramos", "Reis", "Sales", "Toledo",
)  # fmt: skip
