from balcao.core.errors import ApiError


class AmountMismatchError(ApiError):
    """The amount differs from the fee's outstandingAmount and differenceReason is missing."""

    code = "amount_mismatch"


class PaymentNotInReviewError(ApiError):
    """The payment is not in the review queue."""

    code = "payment_not_in_review"
    status_code = 409


class PaymentNotAppliedError(ApiError):
    """Only an applied payment can be reversed."""

    code = "payment_not_applied"
    status_code = 409
