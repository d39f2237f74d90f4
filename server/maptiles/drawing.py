import math
from functools import cache

from PIL import Image, ImageColor, ImageDraw

from maptiles.features import Feature
from maptiles.geometry import TILE_PIXELS, Point, Tile, scale_to_pixels
from maptiles.labels import Label
from maptiles.styles import THEMES, compute_line_width

# Pillow does not antialias shapes, so they are drawn larger and reduced.
SUPERSAMPLING = 2
HALO_PIXELS = 3

# The intermediate shades that antialiasing may use. Each one enlarges the files.
BLENDS = (
    ("urban", "street", 0.5),
    ("urban", "highway", 0.5),
    ("urban", "railway", 0.5),
    ("park", "water", 0.5),
    ("land", "park", 0.5),
    ("urban", "text", 0.25),
    ("urban", "text", 0.5),
    ("urban", "text", 0.75),
)


def draw_tile(
    zoom: int, tile: Tile, features: list[Feature], labels: list[Label], theme: str
) -> Image.Image:
    colors = THEMES[theme]
    origin = tile[0] * TILE_PIXELS, tile[1] * TILE_PIXELS
    canvas = Image.new("RGB", (TILE_PIXELS * SUPERSAMPLING,) * 2, colors["land"])
    for feature in features:
        draw_feature(canvas, feature, zoom, origin, colors[feature.layer.color])

    image = canvas.reduce(SUPERSAMPLING)
    for label in labels:
        draw_label(image, label, origin, colors)
    return image.quantize(palette=build_palette(theme), dither=Image.Dither.NONE)


def draw_feature(
    canvas: Image.Image, feature: Feature, zoom: int, origin: Point, color: str
) -> None:
    outline, *holes = (
        [
            ((x - origin[0]) * SUPERSAMPLING, (y - origin[1]) * SUPERSAMPLING)
            for x, y in scale_to_pixels(ring, zoom)
        ]
        for ring in (feature.points, *feature.holes)
    )
    if feature.layer.shape == "area":
        mask = Image.new("1", canvas.size)
        ImageDraw.Draw(mask).polygon(outline, fill=1)
        for hole in holes:
            ImageDraw.Draw(mask).polygon(hole, fill=0)
        canvas.paste(color, mask=mask)
    elif feature.layer.shape == "line":
        width = round(compute_line_width(feature.layer, zoom) * SUPERSAMPLING)
        draw = ImageDraw.Draw(canvas)
        draw.line(outline, fill=color, width=width)
        for vertex in outline:
            draw.circle(vertex, radius=width / 2 - 1, fill=color)


def draw_label(image: Image.Image, label: Label, origin: Point, colors: dict[str, str]) -> None:
    (start_x, start_y), (end_x, end_y) = label.start, label.end
    angle = math.degrees(math.atan2(start_y - end_y, end_x - start_x))
    size = math.ceil(label.font.getlength(label.text)) + 4 * HALO_PIXELS, 2 * int(label.font.size)

    for color, stroke_width in ((colors["urban"], HALO_PIXELS), (colors["text"], 0)):
        mask = Image.new("L", size)
        ImageDraw.Draw(mask).text(
            (size[0] / 2, size[1] / 2),
            label.text,
            fill=255,
            font=label.font,
            anchor="mm",
            stroke_width=stroke_width,
        )
        mask = mask.rotate(angle, Image.Resampling.BICUBIC, expand=True)
        left = round(label.center[0] - origin[0] - mask.width / 2)
        top = round(label.center[1] - origin[1] - mask.height / 2)
        image.paste(color, (left, top), mask)


@cache
def build_palette(theme: str) -> Image.Image:
    """Return 16 colors shared by all tiles, which PNG stores in four bits per pixel."""
    colors = {name: ImageColor.getrgb(value) for name, value in THEMES[theme].items()}
    channels = [channel for color in colors.values() for channel in color]
    for first, second, fraction in BLENDS:
        pairs = zip(colors[first], colors[second], strict=True)
        channels += [round(start + (end - start) * fraction) for start, end in pairs]

    palette = Image.new("P", (1, 1))
    palette.putpalette(channels)
    return palette
