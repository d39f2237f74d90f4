from balcao.core.errors import ApiError


class FeeAlreadyIssuedError(ApiError):
    """The member already has a fee for referenceMonth."""

    code = "fee_already_issued"
    status_code = 409


class FeeNotOpenError(ApiError):
    """The fee is paid or cancelled."""

    code = "fee_not_open"
    status_code = 409


class FeeNotCancelledError(ApiError):
    """Only a cancelled fee can be reopened."""

    code = "fee_not_cancelled"
    status_code = 409


class AdjustmentTooLargeError(ApiError):
    """The adjusted outstanding amount must be from 0.01 to 99999999.99."""

    code = "adjustment_too_large"


class TreasuryBusyError(ApiError):
    """A billing run or an import is in progress."""

    code = "treasury_busy"
    status_code = 409
