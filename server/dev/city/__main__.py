import json
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.city.geojson import build_records
from maptiles.__main__ import render_tiles
from maptiles.geometry import Bounds

with TemporaryDirectory() as directory:
    geojson_path = Path(directory) / "vale-sereno.geojson"
    collection = {"type": "FeatureCollection", "features": list(build_records())}
    geojson_path.write_text(json.dumps(collection))
    render_tiles(
        geojson_path,
        Bounds(west=-47.428, south=-22.226, east=-47.372, north=-22.174),
        min_zoom=13,
        attribution="Cidade fictícia",
    )
