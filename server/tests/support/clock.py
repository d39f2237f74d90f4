import time_machine

from balcao.core.clock import get_now


def travel_by(offset):
    """Move the clock by `offset` for the duration of a `with` block."""
    return time_machine.travel(get_now() + offset)
