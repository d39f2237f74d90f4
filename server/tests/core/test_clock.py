from datetime import date, datetime

import pytest
import time_machine

from balcao.core.clock import get_union_today


@pytest.mark.parametrize(
    ("instant", "expected_day"),
    [
        ("2027-01-11T00:00:00Z", date(2027, 1, 10)),
        ("2027-01-11T02:59:59Z", date(2027, 1, 10)),
        ("2027-01-11T03:00:00Z", date(2027, 1, 11)),
    ],
)
def test_union_day_changes_at_local_midnight(instant, expected_day):
    with time_machine.travel(datetime.fromisoformat(instant), tick=False):
        assert get_union_today() == expected_day
