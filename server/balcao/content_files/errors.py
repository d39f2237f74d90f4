from balcao.core.errors import ApiError


class InvalidPanoramaError(ApiError):
    """A panorama must be an equirectangular image, twice as wide as it is high."""

    code = "invalid_panorama"


class UnknownFileError(ApiError):
    """The referenced upload does not exist or has another purpose."""

    code = "unknown_file"
