import gc

ALLOCATIONS_PER_COLLECTION = 100_000


def reduce_garbage_collections() -> None:
    """Collect rarely: at the default threshold, a bulk job spends a quarter of its time on it."""
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
