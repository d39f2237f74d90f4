"""Replaces one value of a valid request at a time, and sends the result."""

import copy
import json
import re
from urllib.parse import quote, urlencode

from tests.support.images import create_image_bytes

WRONG_TYPES = [None, True, [], {}, [[None]], {"a": 1}, "", "texto", -1]
BAD_NUMBERS = [0, 0.001, 2**31 - 1, 2**31, 2**63, 10**400, 1e308, float("nan"), "99999999.99"]
BAD_TEXTS = ["a\x00b", "\ud800", " ", "😀\u202e", "x" * 5000, "%_\\'\"<{a}>", "a\r\nb", "²٣" * 7]
BAD_DATES = ["0001-01-01", "9999-12-31", "2027-02-30", "1900-01-01", "2100-12-31", "2099-12"]
BAD_INSTANTS = [
    "0001-01-01T00:00:00Z",
    "0001-01-01T01:00:00Z",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
    "2030-01-01T10:00:00",
]
BAD_TIMES = ["23:59:59.999999", "00:00", "24:00", "08:00+03:00"]
BAD_FILES = [b"", b"\x00" * 500, b"%PDF-1.4\n", b"PK\x03\x04", create_image_bytes()[:700]]
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


def list_bad_values(value, foreign_id):
    """Return the bad values that suit the type of the valid `value`."""
    if isinstance(value, bytes):
        return BAD_FILES
    if isinstance(value, list):
        return [*WRONG_TYPES, value * 2, value * 300]
    if isinstance(value, dict | bool):
        return WRONG_TYPES
    if isinstance(value, int | float):
        return WRONG_TYPES + BAD_NUMBERS
    for pattern, bad_values in [
        (r"\d{4}-\d\d-\d\dT", BAD_INSTANTS),
        (r"\d{4}-\d\d(-\d\d)?$", BAD_DATES),
        (r"\d\d:\d\d", BAD_TIMES),
        (r"[0-9a-f]{8}-", [UNKNOWN_ID, foreign_id]),
    ]:
        if re.match(pattern, value):
            return [*bad_values, None, 10**12, "a\x00b"]
    return WRONG_TYPES + BAD_TEXTS


def list_key_paths(value, prefix=()):
    """Return the keys that lead to each value nested in `value`."""
    if not isinstance(value, dict | list):
        return []
    key_paths = []
    for key, child in value.items() if isinstance(value, dict) else enumerate(value):
        key_paths += [(*prefix, key), *list_key_paths(child, (*prefix, key))]
    return key_paths


def list_field_paths(request):
    return [path for path in list_key_paths(request) if len(path) > 1 or path == ("json",)]


def get_value(request, key_path):
    for key in key_path:
        request = request[key]
    return request


def replace_value(request, key_path, value):
    changed_request = copy.deepcopy(request)
    get_value(changed_request, key_path[:-1])[key_path[-1]] = value
    return changed_request


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


async def send_request(client, operation, request):
    segments = {name: quote(encode_text(value), safe="") for name, value in request["path"].items()}
    query = urlencode(
        [
            (name, encode_text(item))
            for name, value in request["query"].items()
            for item in (value if isinstance(value, list) else [value])
        ]
    )
    headers = {name: quote(encode_text(value)) for name, value in request["header"].items()}
    options = {}
    if "json" in request:
        # Unlike the client's encoder, json.dumps allows NaN and lone surrogates.
        options["content"] = json.dumps(request["json"])
        headers["Content-Type"] = "application/json"
    if "files" in request:
        file_name = encode_text(request["files"]["name"]).decode(errors="replace")
        options["files"] = {"file": (file_name, request["files"]["content"])}
    url = f"{operation.path.format(**segments)}?{query}"
    return await client.request(operation.method, url, headers=headers, **options)
