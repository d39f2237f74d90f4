from io import BytesIO

from PIL import Image


def create_image_bytes(size=(600, 400), encoding="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, encoding, **save_options)
    return output.getvalue()
