import json

import pytest
from PIL import Image
from typer.testing import CliRunner

from maptiles.__main__ import cli
from maptiles.features import parse_record
from maptiles.labels import join_lines, place_labels

# Inside tile 32768/32767 at zoom 16, whose center is at 0.00275, 0.00275.
BOUNDS = "0.001,0.001,0.004,0.004"
STREET_COORDINATES = [[0.0005, 0.00275], [0.005, 0.00275]]


def build_record(geometry_type, coordinates, **tags):
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "geometry": geometry, "properties": tags}


def build_street(coordinates=STREET_COORDINATES, **tags):
    return build_record("LineString", coordinates, **{"highway": "residential", **tags})


def build_square(low, high):
    return [[low, low], [high, low], [high, high], [low, high], [low, low]]


def place_names(*records, zoom=16):
    features = [feature for record in records for feature in parse_record(record)]
    return place_labels(features, zoom)


def run_command(directory, content, bounds=BOUNDS):
    path = directory / "city.geojson"
    path.write_bytes(content)
    options = [f"--bounds={bounds}", "--min-zoom=16", f"--output-directory={directory}"]
    return CliRunner().invoke(cli, [str(path), *options], env={"COLUMNS": "200"})


def encode_collection(*records):
    return json.dumps({"type": "FeatureCollection", "features": records}).encode()


def read_pixel(directory, theme, position):
    with Image.open(directory / theme / "16" / "32768" / "32767.png") as tile:
        return tile.convert("RGB").getpixel(position)


def test_draws_a_street_at_its_position_in_both_themes(tmp_path):
    run_command(tmp_path, encode_collection(build_street()))

    assert read_pixel(tmp_path, "light", (256, 256)) == (255, 255, 255)
    assert read_pixel(tmp_path, "dark", (256, 256)) == (52, 60, 56)
    assert read_pixel(tmp_path, "light", (256, 100)) == (224, 236, 220)


def test_an_island_in_a_lake_stays_land(tmp_path):
    rings = [build_square(0.001, 0.0045), build_square(0.002, 0.0035)]

    run_command(tmp_path, encode_collection(build_record("MultiPolygon", [rings], natural="water")))

    assert read_pixel(tmp_path, "light", (120, 256)) == (168, 216, 236)
    assert read_pixel(tmp_path, "light", (256, 256)) == (224, 236, 220)


def test_the_manifest_describes_the_tile_set(tmp_path):
    run_command(tmp_path, encode_collection(build_street()))

    assert json.loads((tmp_path / "tile-set.json").read_bytes()) == {
        "bounds": {"west": 0.001, "south": 0.001, "east": 0.004, "north": 0.004},
        "minZoom": 16,
        "maxZoom": 16,
        "attribution": "© OpenStreetMap contributors",
        "backgroundColors": {"light": "#E0ECDC", "dark": "#101814"},
    }


@pytest.mark.parametrize(
    ("content", "bounds", "expected_message"),
    [
        (b"\x00\x00\x00\rOSMHeader", BOUNDS, "not a GeoJSON FeatureCollection"),
        (encode_collection(build_street()), "1,2,3", "expected four numbers"),
        (encode_collection(build_street()), "1,1,0,0", "expected west < east"),
        (encode_collection(build_street()), "1,1,1.01,1.01", "no street or area inside"),
        (encode_collection(build_street()), "-70,-30,-35,5", "more than 5000 tiles"),
    ],
)
def test_invalid_input_is_explained_and_keeps_the_current_tiles(
    tmp_path, content, bounds, expected_message
):
    (tmp_path / "light").mkdir()

    result = run_command(tmp_path, content, bounds)

    assert result.exit_code == 2
    assert expected_message in result.output
    assert (tmp_path / "light").exists()


def test_a_street_label_is_abbreviated():
    labels = place_names(build_street(name="Rua do Comércio"))

    assert [label.text for label in labels] == ["R. do Comércio"]


def test_a_label_reads_from_left_to_right_on_a_westward_street():
    (label,) = place_names(build_street(STREET_COORDINATES[::-1], name="Rua Sete"))

    assert label.start[0] < label.end[0]


def test_a_residential_street_has_no_label_when_zoomed_out():
    assert place_names(build_street(name="Rua Sete"), zoom=15) == []


def test_overlapping_labels_keep_the_wider_road():
    coordinates = [[0.001, 0.002], [0.0028, 0.002]]

    labels = place_names(
        build_street(coordinates, name="Rua das Flores"),
        build_street(coordinates, name="Avenida Paulista", highway="primary"),
    )

    assert [label.text for label in labels] == ["Av. Paulista"]


def test_ways_that_share_an_end_are_joined_in_any_direction():
    lines = [[(0, 0), (1, 0)], [(3, 0), (2, 0)], [(2, 0), (1, 0)]]

    assert join_lines(lines) == [[(0, 0), (1, 0), (2, 0), (3, 0)]]
