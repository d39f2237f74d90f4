from balcao.core.errors import ApiError


class PartnerKeyRequiredError(ApiError):
    """A lookup by registration number needs the X-Partner-Key header."""

    code = "partner_key_required"
    status_code = 403


class InvalidPartnerKeyError(ApiError):
    """The X-Partner-Key value is unknown or revoked."""

    code = "invalid_partner_key"
    status_code = 403
