"""Re-encodes uploaded images: checked by content, upright, resized and without metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import Literal

from PIL import Image, ImageOps

from balcao.media.errors import ImageTooLargeError, InvalidImageError

MAX_IMAGE_BYTES = 20 * 1024 * 1024
# JPEG decodes at a reduced scale; the other formats need memory for every pixel.
MAX_PIXELS = {"JPEG": 64_000_000, "MPO": 64_000_000, "PNG": 17_000_000, "WEBP": 9_000_000}

# One thread bounds the memory that concurrent uploads take.
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


@dataclass(frozen=True)
class ImageFormat:
    width: int
    height: int
    crop: bool = False
    """Crop to exactly this size, instead of shrinking to fit inside it."""
    encoding: Literal["JPEG", "WEBP"] = "JPEG"
    quality: int = 80

    @property
    def suffix(self) -> str:
        return ".jpg" if self.encoding == "JPEG" else ".webp"


def decode_image(content: bytes, image_format: ImageFormat) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if image.width * image.height > MAX_PIXELS[str(image.format)]:
            raise ImageTooLargeError(f"The image has {image.width}x{image.height} pixels.")
        image.draft("RGB", (image_format.width, image_format.height))
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error
    return image


def flatten_on_white(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image if image.mode == "RGB" else image.convert("RGB")
    overlay = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(overlay, mask=overlay)
    return background


def convert_image(content: bytes, image_format: ImageFormat) -> bytes:
    size = (image_format.width, image_format.height)
    image = flatten_on_white(decode_image(content, image_format))
    if image_format.crop:
        image = ImageOps.fit(image, size, Image.Resampling.LANCZOS)
    else:
        image.thumbnail(size, Image.Resampling.LANCZOS)
    image.info.clear()
    output = BytesIO()
    image.save(output, image_format.encoding, quality=image_format.quality, optimize=True)
    return output.getvalue()


async def reencode_image(content: bytes, image_format: ImageFormat) -> bytes:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(executor, convert_image, content, image_format)
