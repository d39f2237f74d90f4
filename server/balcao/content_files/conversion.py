"""The sizes in which content images are served."""

import asyncio
from io import BytesIO

from PIL import Image

from balcao.content_files.errors import InvalidPanoramaError
from balcao.content_files.models import FilePurpose
from balcao.media.images import ImageFormat, reencode_image

IMAGE_FORMATS = {
    FilePurpose.PICTURE: ImageFormat(1280, 1280, encoding="WEBP", quality=78),
    FilePurpose.LOGO: ImageFormat(256, 256, encoding="WEBP", quality=85),
    FilePurpose.PORTRAIT: ImageFormat(320, 320, crop=True, encoding="WEBP"),
    # 4096 pixels is the widest texture that low-end phones support.
    FilePurpose.PANORAMA: ImageFormat(4096, 2048, quality=85),
}
PICTURE_THUMBNAIL_FORMAT = ImageFormat(288, 216, crop=True, encoding="WEBP", quality=65)
PANORAMA_THUMBNAIL_FORMAT = ImageFormat(800, 450, crop=True, encoding="WEBP", quality=70)
PANORAMA_RATIO_TOLERANCE = 0.02


def crop_front_view(panorama: bytes) -> bytes:
    """Return the central quarter of `panorama`, where the projection distorts least."""
    image = Image.open(BytesIO(panorama))
    width, height = image.size
    if abs(width / height - 2) > PANORAMA_RATIO_TOLERANCE:
        raise InvalidPanoramaError
    view = image.crop((width * 3 // 8, height * 5 // 16, width * 5 // 8, height * 11 // 16))
    output = BytesIO()
    view.save(output, "JPEG", quality=95)
    return output.getvalue()


async def create_thumbnail(content: bytes, purpose: FilePurpose) -> bytes | None:
    """Return a WebP thumbnail, or `None` for a `purpose` that needs no smaller copy."""
    if purpose is FilePurpose.PICTURE:
        return await reencode_image(content, PICTURE_THUMBNAIL_FORMAT)
    if purpose is FilePurpose.PANORAMA:
        front_view = await asyncio.to_thread(crop_front_view, content)
        return await reencode_image(front_view, PANORAMA_THUMBNAIL_FORMAT)
    return None
