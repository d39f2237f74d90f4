"""Builds a valid request, with the ids of real records, for any operation of the API."""

import json
import re
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from balcao.brazil.identifiers import complete_cnpj
from balcao.core.clock import get_union_today
from balcao.core.models import Base
from dev.factories import FACTORY_PASSWORD, generate_cpf
from tests.faults.server import SERVER_DIRECTORY
from tests.support.images import create_image_bytes

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))

# The table of an id whose name, without its suffix, is not the singular of the table's name.
TABLES_BY_ID_PREFIX = {
    "": "content_files",
    "account": "staff_accounts",
    "application": "membership_applications",
    "article": "news_articles",
    "block": "schedule_blocks",
    "category": "categories",
    "declaration": "declaration_requests",
    "import": "file_imports",
    "key": "partner_keys",
    "newest": "notifications",
    "newsitem": "news_articles",
    "patientdependent": "dependents",
    "request": "declaration_requests",
    "returnimport": "return_imports",
    "space": "tour_spaces",
    "staff": "staff_accounts",
    "type": "declaration_types",
    "cursor": "news_articles",
}

# Valid values of the fields whose rules the schema does not state.
VALUES_BY_NAME = {
    "agency": "0342",
    "agencyDigit": "7",
    "agreementVersion": "1",
    "bankCode": "104",
    "beneficiaryCode": "654321",
    "birthDate": "1990-05-10",
    "code": "123456",
    "currentPassword": FACTORY_PASSWORD,
    "endTime": "12:00",
    "kind_name": "members",
    "lat": -22.2,
    "lng": -47.4,
    "newPassword": FACTORY_PASSWORD,
    "password": FACTORY_PASSWORD,
    "phone": "19991234567",
    "pixKey": "tesouraria@example.org",
    "postalCode": "13990010",
    "referenceMonth": "2020-01",
    "startTime": "08:00",
    "state": "SP",
    "weekdays": [0, 1, 2, 3, 4, 5, 6],
    "whatsapp": "19991234567",
}
# Of two fields that exclude each other, one is always sent and the other never.
CHOSEN_ALTERNATIVES = {"memberIds", "externalUrl"}
OMITTED_ALTERNATIVES = {"filter", "panorama"}
PAST_DATE_NAMES = {"paidAt", "admissionDate", "memberSince"}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def definition(self):
        return DOCUMENT["paths"][self.path][self.method.lower()]


OPERATIONS = [
    Operation(method.upper(), path) for path, item in DOCUMENT["paths"].items() for method in item
]


def resolve_schema(schema):
    """Follow `$ref`, and take the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    alternatives = schema.get("anyOf") or schema.get("oneOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


async def fetch_record_ids(server, member_id=None):
    """Map each table to its oldest ids; with `member_id`, only to that member's rows."""
    ids_by_table = {}
    for table in Base.metadata.sorted_tables:
        if "id" in table.columns and "created_at" in table.columns:
            is_filtered = member_id and "member_id" in table.columns
            condition = "WHERE member_id = :member_id" if is_filtered else ""
            statement = f"SELECT id::text FROM {table} {condition} ORDER BY created_at LIMIT 12"
            ids_by_table[table.name] = await server.fetch_column(statement, member_id=member_id)
    return ids_by_table | ({"members": [str(member_id)]} if member_id else {})


class RequestBuilder:
    def __init__(self, operation, ids_by_table, random):
        self.operation = operation
        self.ids_by_table = ids_by_table
        self.random = random

    def build_request(self, *, has_optional_fields):
        """Return the values by location: path, query, header, and json or files."""
        self.has_optional_fields = has_optional_fields
        request = {"path": {}, "query": {}, "header": {}}
        for parameter in self.operation.definition.get("parameters", []):
            if parameter["required"] or has_optional_fields:
                name = parameter["name"]
                request[parameter["in"]][name] = self.build_value(name, parameter["schema"])
        content = self.operation.definition.get("requestBody", {}).get("content", {})
        if "application/json" in content:
            request["json"] = self.build_value("", content["application/json"]["schema"])
        elif content:
            request["files"] = {"name": "foto.jpg", "content": create_image_bytes((64, 64))}
        return request

    def build_value(self, name, schema):
        schema = resolve_schema(schema)
        if name in VALUES_BY_NAME:
            return VALUES_BY_NAME[name]
        if "enum" in schema:
            return self.random.choice(schema["enum"])
        if "const" in schema or schema.get("default") is not None:
            return schema.get("const", schema.get("default"))
        match schema.get("type"):
            case "object":
                return self.build_object(schema)
            case "array":
                return [self.build_value(name, schema["items"])]
            case "boolean":
                return True
            case "integer" | "number":
                return min(max(schema.get("minimum", 0), 30), schema.get("maximum", 30))
        return self.build_text(name, schema)

    def build_object(self, schema):
        required_names = {*schema.get("required", ()), *CHOSEN_ALTERNATIVES}
        return {
            name: self.build_value(name, field_schema)
            for name, field_schema in schema.get("properties", {}).items()
            if name in required_names
            or (self.has_optional_fields and name not in OMITTED_ALTERNATIVES)
        }

    def build_text(self, name, schema):
        day = get_union_today() + timedelta(days=0 if name in PAST_DATE_NAMES else 40)
        serial_number = self.random.randrange(10**8)
        match schema.get("format"):
            case "uuid":
                return self.choose_id(name)
            case "date":
                return day.isoformat()
            case "date-time":
                return f"{day}T{12 if name == 'endsAt' else 10}:00:00-03:00"
            case "email":
                return f"{serial_number}@example.org"
        if name == "cnpj":
            return complete_cnpj(f"{serial_number:08}0001")
        if name.endswith("Url"):
            return "https://example.org/"
        if name in ("cursor", "registrationNumber", "Idempotency-Key"):
            return str(serial_number % 10**6)
        return generate_cpf() if name == "cpf" else f"Texto {serial_number}"

    def choose_id(self, name):
        prefix = re.sub(r"_|ids?$", "", name.lower())
        table_name = TABLES_BY_ID_PREFIX.get(prefix, f"{prefix}s")
        if "deletion-requests" in self.operation.path:
            table_name = "deletion_requests"
        return self.random.choice(self.ids_by_table.get(table_name) or [str(uuid4())])
