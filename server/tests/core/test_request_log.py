from uuid import uuid4

import pytest
from structlog.testing import CapturingLogger

from balcao.middleware import request_log


@pytest.fixture
def logger(monkeypatch):
    logger = CapturingLogger()
    monkeypatch.setattr(request_log, "logger", logger)
    return logger


def list_routes(logger):
    return [call.kwargs["route"] for call in logger.calls]


@pytest.mark.parametrize(
    ("path", "expected_route"),
    [
        (f"/fees/{uuid4()}", "/fees/{fee_id}"),
        (f"/staff/fees/{uuid4()}", "/staff/fees/{fee_id}"),
        ("/web/deletion-requests", "/web/deletion-requests"),
        ("/staff/52998224725", None),
    ],
    ids=["app", "staff", "web", "unknown"],
)
async def test_logs_the_whole_route_template(client, logger, path, expected_route):
    await client.get(path)

    assert list_routes(logger) == [expected_route]


async def test_cached_read_is_logged_with_its_route(client, logger):
    await client.get("/news")
    await client.get("/news")

    assert list_routes(logger) == ["/news", "/news"]
