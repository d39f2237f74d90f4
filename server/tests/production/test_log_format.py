import logging

import pytest
from structlog.testing import capture_logs

from balcao.core.logging import LibraryLogHandler, format_exception_without_message

CPF = "52998224725"


def raise_chained_error():
    raise ValueError(CPF) from KeyError(CPF)


def test_traceback_has_types_and_frames_but_no_messages():
    with pytest.raises(ValueError, match=CPF) as caught:
        raise_chained_error()

    text = format_exception_without_message((caught.type, caught.value, caught.tb))

    assert all(part in text for part in ("ValueError", "KeyError", "raise_chained_error"))
    assert CPF not in text


def test_library_warning_is_logged_without_its_text():
    record = logging.LogRecord("pypdf", logging.WARNING, "reader.py", 7, "Bad %s", (CPF,), None)

    with capture_logs() as entries:
        LibraryLogHandler().emit(record)

    assert [(entry["event"], entry["source"]) for entry in entries] == [
        ("library_warning", "pypdf:7")
    ]
