from io import BytesIO

import pytest
from PIL import ExifTags, Image

from balcao.media.errors import ImageTooLargeError, InvalidImageError
from balcao.media.images import ImageFormat, convert_image
from tests.support.images import create_image_bytes

FIT = ImageFormat(300, 300)


def convert_and_open(content, image_format=FIT):
    return Image.open(BytesIO(convert_image(content, image_format)))


def create_photo_with_tag(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return create_image_bytes((600, 400), exif=exif)


def test_image_shrinks_to_fit():
    assert convert_and_open(create_image_bytes((600, 400))).size == (300, 200)


def test_cropped_image_has_the_exact_size():
    assert convert_and_open(create_image_bytes(), ImageFormat(64, 64, crop=True)).size == (64, 64)


def test_orientation_is_applied():
    assert convert_and_open(create_photo_with_tag(ExifTags.Base.Orientation, 6)).size == (200, 300)


def test_location_metadata_is_removed():
    photo = create_photo_with_tag(ExifTags.IFD.GPSInfo, {ExifTags.GPS.GPSLatitudeRef: "S"})

    assert dict(convert_and_open(photo).getexif()) == {}


def test_transparency_becomes_white():
    output = BytesIO()
    Image.new("RGBA", (8, 8)).save(output, "PNG")

    assert convert_and_open(output.getvalue()).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("content", [b"", b"<svg/>", create_image_bytes()[:900]], ids=len)
def test_content_that_is_not_a_whole_image_is_refused(content):
    with pytest.raises(InvalidImageError):
        convert_image(content, FIT)


def test_image_past_the_pixel_limit_is_refused():
    output = BytesIO()
    Image.new("1", (5000, 5000)).save(output, "PNG")

    with pytest.raises(ImageTooLargeError):
        convert_image(output.getvalue(), FIT)
