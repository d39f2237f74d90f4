from pathlib import Path
from typing import Annotated

import typer

from maptiles.features import InvalidGeoJsonError, read_features
from maptiles.geometry import Bounds
from maptiles.tile_set import InvalidTileSetError, TileSet, write_tile_set

APP_TILE_DIRECTORY = Path(__file__).parents[2] / "assets" / "map-tiles"

cli = typer.Typer(add_completion=False)


def parse_bounds(text: str) -> Bounds:
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError as error:
        raise typer.BadParameter(f"expected four numbers, got {text!r}") from error
    return Bounds(west, south, east, north)


@cli.command()
def render_tiles(
    geojson_path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    bounds: Annotated[Bounds, typer.Option(parser=parse_bounds, metavar="WEST,SOUTH,EAST,NORTH")],
    min_zoom: Annotated[int, typer.Option(min=8, max=18)] = 12,
    max_zoom: Annotated[int, typer.Option(min=8, max=18)] = 16,
    attribution: str = "© OpenStreetMap contributors",
    output_directory: Path = APP_TILE_DIRECTORY,
) -> None:
    """Render the app's light and dark map tiles from the GeoJSON of `osmium export`."""
    tile_set = TileSet(bounds, min_zoom, max_zoom, attribution)
    try:
        write_tile_set(read_features(geojson_path), tile_set, output_directory)
    except (InvalidGeoJsonError, InvalidTileSetError) as error:
        raise typer.BadParameter(str(error)) from error

    sizes = [path.stat().st_size for path in output_directory.rglob("*.png")]
    typer.echo(f"Wrote {len(sizes)} tiles, {sum(sizes) / 1e6:.1f} MB, to {output_directory}")


if __name__ == "__main__":
    cli()
