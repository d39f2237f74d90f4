import json
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from maptiles.geometry import Point, project_position
from maptiles.styles import LAYERS, Layer, Shape

SHAPES: dict[str, Shape] = {"Point": "point", "LineString": "line", "Polygon": "area"}

LAYERS_BY_TAG = {
    (layer.shape, key, value): layer
    for layer in LAYERS
    for key, values in (tag.split("=") for tag in layer.tags)
    for value in values.split("|")
}


class InvalidGeoJsonError(ValueError):
    pass


@dataclass(frozen=True)
class Feature:
    layer: Layer
    name: str | None
    points: list[Point]
    holes: list[list[Point]]


def read_features(path: Path) -> list[Feature]:
    """Return the features of a GeoJSON file that a layer selects, in drawing order."""
    try:
        records = json.loads(path.read_bytes())["features"]
        features = [feature for record in records for feature in parse_record(record)]
    except (ValueError, LookupError, TypeError) as error:
        raise InvalidGeoJsonError(f"{path.name} is not a GeoJSON FeatureCollection") from error
    return sorted(features, key=lambda feature: LAYERS.index(feature.layer))


def parse_record(record: dict[str, Any]) -> Iterator[Feature]:
    geometry, tags = record["geometry"], record["properties"]
    if not geometry or not tags:
        return
    layer = find_layer(SHAPES.get(geometry["type"].removeprefix("Multi")), tags)
    if layer is None:
        return

    coordinates = geometry["coordinates"]
    for part in coordinates if geometry["type"].startswith("Multi") else [coordinates]:
        rings = {"point": [[part]], "line": [part], "area": part}[layer.shape]
        points, *holes = (
            [project_position(position[0], position[1]) for position in ring] for ring in rings
        )
        yield Feature(layer, tags.get("name"), points, holes)


def find_layer(shape: Shape | None, tags: dict[str, Any]) -> Layer | None:
    if shape is None:
        return None
    keys = ((shape, key, str(value)) for key, value in tags.items())
    return next((LAYERS_BY_TAG[key] for key in keys if key in LAYERS_BY_TAG), None)
