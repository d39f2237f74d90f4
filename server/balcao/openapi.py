from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from balcao.core.errors import ApiError


def generate_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def collect_error_codes(error_class: type[ApiError]) -> set[str]:
    codes = {error_class.code} if hasattr(error_class, "code") else set()
    return codes.union(*map(collect_error_codes, error_class.__subclasses__()))


def build_openapi_document(api: FastAPI) -> dict[str, Any]:
    """Build the API's document, with every error class's code in the `ErrorCode` enum."""
    document = api.openapi()
    schemas = document["components"]["schemas"]
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(collect_error_codes(ApiError))}
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    return document
