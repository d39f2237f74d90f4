from balcao.core.errors import ApiError


class SpecialtyLockedError(ApiError):
    """The specialty cannot change once slots refer to the record."""

    code = "specialty_locked"


class ProcedureMismatchError(ApiError):
    """A procedure is inactive, of another specialty, or longer than the pattern's slots."""

    code = "procedure_mismatch"


class SlotInUseError(ApiError):
    """The slot has appointments; block its time range instead."""

    code = "slot_in_use"
    status_code = 409
