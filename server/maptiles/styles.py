from dataclasses import dataclass
from typing import Literal

Shape = Literal["area", "line", "point"]

THEMES = {
    "light": {
        "land": "#E0ECDC",
        "urban": "#E4E8E4",
        "park": "#BCE0C0",
        "water": "#A8D8EC",
        "railway": "#B4BCB4",
        "street": "#FFFFFF",
        "highway": "#FCD888",
        "text": "#48544C",
    },
    "dark": {
        "land": "#101814",
        "urban": "#181C18",
        "park": "#143820",
        "water": "#10344C",
        "railway": "#48504C",
        "street": "#343C38",
        "highway": "#5C4C24",
        "text": "#C4CCC4",
    },
}


@dataclass(frozen=True)
class Layer:
    shape: Shape
    color: str
    tags: tuple[str, ...]
    """OpenStreetMap tags that select the layer, as `key=value|value`."""
    width: float = 0
    """Line width in pixels at zoom 16."""
    min_zoom: int = 0
    label_min_zoom: int | None = None


# In drawing order. Labels are placed in the reverse order, so later layers have priority.
LAYERS = (
    Layer("area", "urban", ("landuse=residential|commercial|retail|industrial",)),
    Layer(
        "area",
        "park",
        (
            "leisure=park|garden|pitch|golf_course",
            "landuse=forest|grass|cemetery|recreation_ground",
            "natural=wood",
        ),
        label_min_zoom=15,
    ),
    Layer("line", "water", ("waterway=stream|canal",), width=6, min_zoom=14),
    Layer("line", "water", ("waterway=river",), width=34, label_min_zoom=15),
    Layer("area", "water", ("natural=water", "landuse=reservoir"), label_min_zoom=14),
    Layer("line", "street", ("highway=service|track",), width=5, min_zoom=15),
    Layer(
        "line",
        "street",
        ("highway=residential|unclassified|living_street|pedestrian",),
        width=11,
        min_zoom=14,
        label_min_zoom=16,
    ),
    Layer("line", "railway", ("railway=rail|light_rail",), width=4),
    Layer("line", "street", ("highway=tertiary|tertiary_link",), width=17, label_min_zoom=15),
    Layer("line", "street", ("highway=secondary|secondary_link",), width=22, label_min_zoom=15),
    Layer(
        "line",
        "highway",
        ("highway=primary|primary_link|trunk|trunk_link|motorway|motorway_link",),
        width=24,
        label_min_zoom=14,
    ),
    Layer("point", "text", ("place=suburb|neighbourhood|quarter|village",), label_min_zoom=14),
    Layer("point", "text", ("place=city|town",), label_min_zoom=0),
)


def compute_line_width(layer: Layer, zoom: int) -> float:
    """Lines narrow more slowly than the map shrinks, so they stay visible."""
    return max(1.5, layer.width * 1.7 ** (zoom - 16))
