import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise, product

Point = tuple[float, float]
Tile = tuple[int, int]

# The app lays out a tile on 256 points, so 512 pixels stay sharp on a phone.
TILE_PIXELS = 512


@dataclass(frozen=True)
class Bounds:
    west: float
    south: float
    east: float
    north: float


def project_position(lng: float, lat: float) -> Point:
    """Return Web Mercator coordinates, from (0, 0) in the northwest to (1, 1)."""
    return (lng + 180) / 360, 0.5 - math.asinh(math.tan(math.radians(lat))) / math.tau


def scale_to_pixels(points: Sequence[Point], zoom: int) -> list[Point]:
    world_pixels = TILE_PIXELS * 2**zoom
    return [(x * world_pixels, y * world_pixels) for x, y in points]


def find_tiles(pixels: Sequence[Point], margin: float = 0) -> Iterator[Tile]:
    """Yield the tiles under the bounding box of `pixels`, grown by `margin` pixels."""
    columns, rows = (
        range(
            math.floor((min(values) - margin) / TILE_PIXELS),
            math.floor((max(values) + margin) / TILE_PIXELS) + 1,
        )
        for values in zip(*pixels, strict=True)
    )
    return product(columns, rows)


def interpolate_point(start: Point, end: Point, fraction: float) -> Point:
    return start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction


def resample_line(points: Sequence[Point], spacing: float) -> list[Point]:
    """Return points `spacing` apart, measured along the line."""
    samples = [points[0]]
    offset = spacing
    for start, end in pairwise(points):
        length = math.dist(start, end)
        while offset <= length:
            samples.append(interpolate_point(start, end, offset / length))
            offset += spacing
        offset -= length
    return samples
