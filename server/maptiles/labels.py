"""Places names once per zoom level, so that a label continues across tile edges."""

import math
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import product
from pathlib import Path
from statistics import fmean

from PIL import ImageFont

from maptiles.features import Feature
from maptiles.geometry import Point, interpolate_point, resample_line, scale_to_pixels
from maptiles.styles import Layer

FONT_DIRECTORY = Path(__file__).parents[2] / "assets" / "fonts"
STREET_FONT = ImageFont.truetype(FONT_DIRECTORY / "NotoSans-Regular.ttf", 21)
PLACE_FONT = ImageFont.truetype(FONT_DIRECTORY / "NotoSans-SemiBold.ttf", 22)

CELL_PIXELS = 12
MAX_CURVATURE_PIXELS = 4
REPEAT_DISTANCE_PIXELS = 800

ABBREVIATIONS = {
    "Alameda": "Al.",
    "Avenida": "Av.",
    "Estrada": "Estr.",
    "Rodovia": "Rod.",
    "Rua": "R.",
    "Travessa": "Tv.",
}


@dataclass(frozen=True)
class Label:
    text: str
    font: ImageFont.FreeTypeFont
    start: Point
    end: Point

    @property
    def center(self) -> Point:
        return interpolate_point(self.start, self.end, 0.5)


def place_labels(features: list[Feature], zoom: int) -> list[Label]:
    labels: list[Label] = []
    occupied_cells: set[tuple[int, int]] = set()
    centers_by_text: dict[str, list[Point]] = defaultdict(list)
    for label in propose_labels(features, zoom):
        centers = centers_by_text[label.text]
        if any(math.dist(center, label.center) < REPEAT_DISTANCE_PIXELS for center in centers):
            continue
        cells = find_cells(label)
        if cells.isdisjoint(occupied_cells):
            occupied_cells |= cells
            centers.append(label.center)
            labels.append(label)
    return labels


def propose_labels(features: list[Feature], zoom: int) -> Iterator[Label]:
    """Yield candidates by priority: places, then areas, then lines from the widest down."""
    groups: dict[tuple[Layer, str], list[list[Point]]] = defaultdict(list)
    for feature in reversed(features):
        min_zoom = feature.layer.label_min_zoom
        if feature.name and min_zoom is not None and zoom >= min_zoom:
            groups[feature.layer, feature.name].append(scale_to_pixels(feature.points, zoom))

    for layer, name in sorted(groups, key=lambda key: key[0].shape == "line"):
        if layer.shape == "line":
            for line in join_lines(groups[layer, name]):
                yield from propose_line_labels(abbreviate_name(name), line)
        else:
            yield from propose_level_label(name, layer, groups[layer, name][0])


def propose_level_label(name: str, layer: Layer, points: list[Point]) -> Iterator[Label]:
    text, font = (name.upper(), PLACE_FONT) if layer.shape == "point" else (name, STREET_FONT)
    half_width = font.getlength(text) / 2
    xs, ys = zip(*points, strict=True)
    if layer.shape == "point" or max(xs) - min(xs) >= half_width:
        x, y = fmean(xs), fmean(ys)
        yield Label(text, font, (x - half_width, y), (x + half_width, y))


def propose_line_labels(text: str, line: list[Point]) -> Iterator[Label]:
    """Yield a label on each straight stretch that fits `text`, from the middle outwards."""
    samples = resample_line(line, CELL_PIXELS)
    span = math.ceil(STREET_FONT.getlength(text) / CELL_PIXELS)
    indexes = range(0, len(samples) - span, 2)
    for index in sorted(indexes, key=lambda index: abs(2 * index + span - len(samples))):
        start, end = samples[index], samples[index + span]
        if all(
            math.dist(samples[index + step], interpolate_point(start, end, step / span))
            <= MAX_CURVATURE_PIXELS
            for step in range(span)
        ):
            # Ordering the ends from left to right keeps the text upright.
            yield Label(text, STREET_FONT, min(start, end), max(start, end))


def join_lines(lines: list[list[Point]]) -> list[list[Point]]:
    """Join lines that share an end: OpenStreetMap splits a street into many short ways."""
    joined_lines: list[list[Point]] = []
    for line in lines:
        for other in list(joined_lines):
            if {line[0], line[-1]}.isdisjoint({other[0], other[-1]}):
                continue
            joined_lines.remove(other)
            head = line if line[-1] in (other[0], other[-1]) else line[::-1]
            line = head + (other if other[0] == head[-1] else other[::-1])[1:]
        joined_lines.append(line)
    return joined_lines


def abbreviate_name(name: str) -> str:
    first_word, separator, remainder = name.partition(" ")
    return ABBREVIATIONS.get(first_word, first_word) + separator + remainder


def find_cells(label: Label) -> set[tuple[int, int]]:
    return {
        (int(x // CELL_PIXELS) + column, int(y // CELL_PIXELS) + row)
        for x, y in resample_line([label.start, label.end], CELL_PIXELS)
        for column, row in product((-1, 0, 1), repeat=2)
    }
