import cmath
import math
from collections.abc import Sequence
from itertools import pairwise

from dev.city.plan import Area
from maptiles.geometry import Point, interpolate_point


def smooth_line(points: Sequence[Point]) -> list[Point]:
    """Round the corners with Chaikin's algorithm, keeping both ends."""
    line = list(points)
    for _ in range(4):
        cuts = [
            interpolate_point(start, end, fraction)
            for start, end in pairwise(line)
            for fraction in (0.25, 0.75)
        ]
        line = [line[0], *cuts, line[-1]]
    return line


def offset_line(points: Sequence[Point], distance: float) -> list[Point]:
    return [
        move_point(start, math.atan2(end[1] - start[1], end[0] - start[0]), 0, distance)
        for start, end in pairwise(points)
    ]


def move_point(origin: Point, heading: float, forward: float, left: float) -> Point:
    offset = complex(forward, left) * cmath.rect(1, heading)
    return origin[0] + offset.real, origin[1] + offset.imag


def build_outline(area: Area) -> list[Point]:
    """Return an irregular closed ring whose shape depends on the area's position."""
    phase = sum(area.center)
    ring = []
    for angle in (math.radians(degrees) for degrees in range(0, 361, 5)):
        variation = 0.16 * math.sin(2 * angle + phase) + 0.09 * math.sin(5 * angle + 2 * phase)
        ring.append(move_point(area.center, angle, area.radius * (1 + variation), 0))
    return ring


def build_voronoi_cell(center: Point, other_centers: Sequence[Point]) -> list[Point]:
    """Return the closed ring around the points nearer to `center` than to any other."""
    ring = [move_point(center, index * math.tau / 4, 10_000, 0) for index in (0, 1, 2, 3, 0)]
    for other in other_centers:
        excess = [math.dist(point, center) ** 2 - math.dist(point, other) ** 2 for point in ring]
        clipped = []
        for (start, end), (before, after) in zip(pairwise(ring), pairwise(excess), strict=True):
            if before <= 0:
                clipped.append(start)
            if before * after < 0:
                clipped.append(interpolate_point(start, end, before / (before - after)))
        ring = [*clipped, clipped[0]]
    return ring


def contains_point(ring: Sequence[Point], point: Point) -> bool:
    x, y = point
    crossing_count = sum(
        (y1 > y) != (y2 > y) and x < x1 + (y - y1) * (x2 - x1) / (y2 - y1)
        for (x1, y1), (x2, y2) in pairwise(ring)
    )
    return crossing_count % 2 == 1
