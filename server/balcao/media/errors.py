from balcao.core.errors import ApiError


class LinkExpiredError(ApiError):
    """The signed URL has expired; request the record again for a new one."""

    code = "link_expired"
    status_code = 410


class InvalidImageError(ApiError):
    """The file is not a JPEG, PNG or WebP image."""

    code = "invalid_image"


class ImageTooLargeError(ApiError):
    """The image exceeds the pixel limit."""

    code = "image_too_large"


class InvalidPdfError(ApiError):
    """The file is not a readable PDF document."""

    code = "invalid_pdf"


class StorageUnavailableError(ApiError):
    """The media directory cannot be read or written."""

    code = "storage_unavailable"
    status_code = 503
