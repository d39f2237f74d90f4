from balcao.core.errors import ApiError


class UnknownCategoryError(ApiError):
    """The category does not exist or is of another kind."""

    code = "unknown_category"


class DuplicateCategoryError(ApiError):
    """Another category of this kind has the same name."""

    code = "duplicate_category"
    status_code = 409


class CategoryInUseError(ApiError):
    """News articles or benefits still reference the category."""

    code = "category_in_use"
    status_code = 409
