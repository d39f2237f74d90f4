import json
import shutil
from collections import defaultdict
from dataclasses import asdict, dataclass
from itertools import islice, product
from pathlib import Path

from maptiles.drawing import draw_tile
from maptiles.features import Feature
from maptiles.geometry import (
    TILE_PIXELS,
    Bounds,
    Tile,
    find_tiles,
    project_position,
    scale_to_pixels,
)
from maptiles.labels import Label, place_labels
from maptiles.styles import THEMES

MANIFEST_NAME = "tile-set.json"
MAX_TILE_COUNT = 5000

# Covers half of the widest line and half of a label's height.
OVERLAP_PIXELS = 32


class InvalidTileSetError(ValueError):
    pass


@dataclass(frozen=True)
class TileSet:
    bounds: Bounds
    min_zoom: int
    max_zoom: int
    attribution: str

    @property
    def zoom_levels(self) -> range:
        return range(self.min_zoom, self.max_zoom + 1)


def list_tiles(tile_set: TileSet, zoom: int) -> set[Tile]:
    """The lowest zoom level has one more tile on each side, to fill a tall screen."""
    bounds = tile_set.bounds
    corners = [
        project_position(bounds.west, bounds.north),
        project_position(bounds.east, bounds.south),
    ]
    margin = TILE_PIXELS if zoom == tile_set.min_zoom else 0
    tiles = set(islice(find_tiles(scale_to_pixels(corners, zoom), margin), MAX_TILE_COUNT + 1))
    if len(tiles) > MAX_TILE_COUNT:
        raise InvalidTileSetError(
            f"bounds need more than {MAX_TILE_COUNT} tiles at zoom {zoom}; "
            "reduce the bounds or the maximum zoom"
        )
    return tiles


def check_tile_set(features: list[Feature], tile_set: TileSet) -> None:
    bounds = tile_set.bounds
    if not (-180 <= bounds.west < bounds.east <= 180 and -85 <= bounds.south < bounds.north <= 85):
        raise InvalidTileSetError(f"expected west < east and south < north, got {bounds}")
    if tile_set.min_zoom > tile_set.max_zoom:
        raise InvalidTileSetError(f"min_zoom {tile_set.min_zoom} exceeds max_zoom")
    tiles = list_tiles(tile_set, tile_set.max_zoom)
    if tiles.isdisjoint(index_features(features, tile_set.max_zoom)):
        raise InvalidTileSetError(f"the input has no street or area inside {bounds}")


def write_tile_set(features: list[Feature], tile_set: TileSet, output_directory: Path) -> None:
    """Replace the tiles in `output_directory`, which stays unchanged if the input is invalid."""
    check_tile_set(features, tile_set)
    for theme in THEMES:
        shutil.rmtree(output_directory / theme, ignore_errors=True)
    for zoom in tile_set.zoom_levels:
        write_zoom_level(features, zoom, list_tiles(tile_set, zoom), output_directory)

    manifest = {
        "bounds": asdict(tile_set.bounds),
        "minZoom": tile_set.min_zoom,
        "maxZoom": tile_set.max_zoom,
        "attribution": tile_set.attribution,
        "backgroundColors": {theme: colors["land"] for theme, colors in THEMES.items()},
    }
    manifest_text = json.dumps(manifest, indent=2, ensure_ascii=False) + "\n"
    (output_directory / MANIFEST_NAME).write_text(manifest_text, encoding="utf-8")


def write_zoom_level(
    features: list[Feature], zoom: int, tiles: set[Tile], output_directory: Path
) -> None:
    features_by_tile = index_features(features, zoom)
    labels_by_tile = index_labels(place_labels(features, zoom))
    for theme, tile in product(THEMES, tiles):
        path = output_directory / theme / str(zoom) / str(tile[0]) / f"{tile[1]}.png"
        path.parent.mkdir(parents=True, exist_ok=True)
        image = draw_tile(zoom, tile, features_by_tile[tile], labels_by_tile[tile], theme)
        image.save(path, optimize=True)


def index_features(features: list[Feature], zoom: int) -> dict[Tile, list[Feature]]:
    features_by_tile = defaultdict(list)
    for feature in features:
        if zoom >= feature.layer.min_zoom:
            for tile in find_tiles(scale_to_pixels(feature.points, zoom), OVERLAP_PIXELS):
                features_by_tile[tile].append(feature)
    return features_by_tile


def index_labels(labels: list[Label]) -> dict[Tile, list[Label]]:
    labels_by_tile = defaultdict(list)
    for label in labels:
        for tile in find_tiles([label.start, label.end], OVERLAP_PIXELS):
            labels_by_tile[tile].append(label)
    return labels_by_tile
