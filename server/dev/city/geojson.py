"""Builds the city as the GeoJSON features that `osmium export` would write."""

import math
import random
from collections.abc import Iterator, Sequence
from itertools import groupby, pairwise, product
from typing import Any

from dev.city import plan
from dev.city.shapes import (
    build_outline,
    build_voronoi_cell,
    contains_point,
    move_point,
    offset_line,
    smooth_line,
)
from maptiles.geometry import Point, resample_line

Record = dict[str, Any]

HEADQUARTERS_LNG, HEADQUARTERS_LAT = -47.4, -22.2
METERS_PER_DEGREE = 110_730
BLOCK_LENGTH, BLOCK_WIDTH = 165, 115
RIVERBANK_WIDTH = 75
GRID_RADIUS = 1100

RIVER = resample_line(smooth_line(plan.RIVER), 25)
URBAN_RIVER = [point for point in RIVER if -1950 < point[1] < 700]
PARK_OUTLINES = [build_outline(park) for park in plan.PARKS]


def build_records() -> Iterator[Record]:
    names = [" ".join(pair) for pair in product(plan.FIRST_NAMES, plan.SURNAMES)]
    random.Random(1).shuffle(names)
    unused_names = iter(names)
    for district in plan.DISTRICTS:
        yield from build_district(district, unused_names)
    yield from build_avenues(unused_names)
    yield from build_landscape()
    yield from build_regional_routes()


def build_boundary(district: plan.District) -> list[Point]:
    other_centers = [other.center for other in plan.DISTRICTS if other != district]
    cell = build_voronoi_cell(district.center, [*other_centers, *plan.RURAL_CENTERS])
    return [(round(east), round(north)) for east, north in cell]


def build_avenues(names: Iterator[str]) -> Iterator[Record]:
    """Yield one avenue per boundary edge; adjacent districts share theirs."""
    edges = {
        (min(edge), max(edge))
        for district in plan.DISTRICTS
        for edge in pairwise(build_boundary(district))
    }
    for edge in sorted(edges):
        yield build_record("LineString", edge, highway="secondary", name=f"Avenida {next(names)}")


def build_district(district: plan.District, names: Iterator[str]) -> Iterator[Record]:
    cell = build_boundary(district)
    yield build_record("Polygon", cell, landuse="residential")

    heading = math.radians(district.grid_degrees)
    square = [
        move_point(district.center, heading, column * BLOCK_LENGTH, row * BLOCK_WIDTH)
        for column, row in ((-2, -1), (-1, -1), (-1, 0), (-2, 0), (-2, -1))
    ]
    yield build_record("Polygon", square, leisure="park", name=district.square_name)
    label_position = district.center[0], district.center[1] - 260
    yield build_record("Point", [label_position], place="suburb", name=district.name)
    yield from build_streets(district, cell, names)


def build_streets(
    district: plan.District, cell: list[Point], names: Iterator[str]
) -> Iterator[Record]:
    for degrees, spacing in ((0, BLOCK_WIDTH), (90, BLOCK_LENGTH)):
        heading = math.radians(district.grid_degrees + degrees)
        for index in range(-GRID_RADIUS // spacing, GRID_RADIUS // spacing + 1):
            name = district.main_street if index == degrees == 0 else f"Rua {next(names)}"
            highway = "tertiary" if index == 0 else "residential"
            points = [
                move_point(district.center, heading, distance, index * spacing)
                for distance in range(-GRID_RADIUS, GRID_RADIUS, 5)
            ]
            for is_included, run in groupby(points, lambda point: is_buildable(point, cell)):
                street = list(run)
                if is_included and len(street) > 8:
                    ends = [street[0], street[-1]]
                    yield build_record("LineString", ends, highway=highway, name=name)


def is_buildable(point: Point, cell: list[Point]) -> bool:
    return (
        contains_point(cell, point)
        and all(math.dist(point, bank) > RIVERBANK_WIDTH for bank in URBAN_RIVER)
        and not any(contains_point(outline, point) for outline in PARK_OUTLINES)
    )


def build_landscape() -> Iterator[Record]:
    yield build_record("LineString", RIVER, waterway="river", name="Rio Sereno")
    banks = offset_line(RIVER, RIVERBANK_WIDTH) + offset_line(RIVER, -RIVERBANK_WIDTH)[::-1]
    yield build_record("Polygon", [*banks, banks[0]], natural="wood")
    for distance, name in ((RIVERBANK_WIDTH, "Marginal Leste"), (-RIVERBANK_WIDTH, "Beira-Rio")):
        avenue = offset_line(URBAN_RIVER, distance)
        yield build_record("LineString", avenue, highway="tertiary", name=f"Avenida {name}")
    for park, outline in zip(plan.PARKS, PARK_OUTLINES, strict=True):
        yield build_record("Polygon", outline, leisure="park", name=park.name)
    for lake in plan.LAKES:
        yield build_record("Polygon", build_outline(lake), natural="water", name=lake.name)
    for name, position in plan.PLACES.items():
        yield build_record("Point", [position], place="village", name=name)


def build_regional_routes() -> Iterator[Record]:
    yield build_record("LineString", smooth_line(plan.RAILWAY), railway="rail")
    for name, route in plan.HIGHWAYS.items():
        yield build_record("LineString", smooth_line(route), highway="primary", name=name)
    for name, route in plan.RURAL_ROADS.items():
        yield build_record("LineString", smooth_line(route), highway="tertiary", name=name)


def build_record(geometry_type: str, points: Sequence[Point], **tags: str | None) -> Record:
    meters_per_lng = METERS_PER_DEGREE * math.cos(math.radians(HEADQUARTERS_LAT))
    positions = [
        [HEADQUARTERS_LNG + east / meters_per_lng, HEADQUARTERS_LAT + north / METERS_PER_DEGREE]
        for east, north in points
    ]
    coordinates = {"Point": positions[0], "LineString": positions, "Polygon": [positions]}
    return {
        "type": "Feature",
        "geometry": {"type": geometry_type, "coordinates": coordinates[geometry_type]},
        "properties": tags,
    }
