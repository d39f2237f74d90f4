from balcao.core.errors import ApiError


class PasswordRequiredError(ApiError):
    """Changing the e-mail address requires currentPassword."""

    code = "password_required"
    field = "currentPassword"


class CurrentPasswordError(ApiError):
    """currentPassword is incorrect."""

    code = "current_password_incorrect"
    field = "currentPassword"


class PhotoAlreadySetError(ApiError):
    """Only staff can replace a card photo."""

    code = "photo_already_set"
    status_code = 409
