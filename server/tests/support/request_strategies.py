"""Hypothesis strategies for requests: valid by openapi.json, then with one value replaced."""

import json
from urllib.parse import urlencode

from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from tests.factories.photos import build_jpeg
from tests.support.operations import DOCUMENT

BOUNDARY_VALUES = [
    *("\x00", "a\x00b", "\ud800", "", " ", "%_\\", "a\r\nb", "../..", "🔧" * 2001),
    *("9999-12-31", "0001-01-01", "9999-12-31T23:59:59-23:59", "0001-01-01T00:00:00+23:59"),
    *(-1, 2**31, 2**63, 10**400, 1e308, float("inf"), float("nan"), "1e999"),
    *(None, True, [], {}),
]
# The server ignores unknown properties, so generating them would waste examples.
SCHEMAS = {
    name: {**schema, "additionalProperties": False}
    for name, schema in DOCUMENT["components"]["schemas"].items()
}
# Validator rules that openapi.json cannot express. Without them, nearly every example is a 422.
SCHEMAS["ImportPreviewForm"]["allOf"] = [{"properties": {"timeZone": {"const": "Europe/London"}}}]
QUERY_RULES = {
    "GET /businesses": {
        "anyOf": [
            {
                "required": ["postcode"],
                "properties": {"postcode": {"type": "string"}, "lat": False, "lng": False},
            },
            {
                "required": ["lat", "lng"],
                "properties": {
                    "postcode": False,
                    "lat": {"type": "number"},
                    "lng": {"type": "number"},
                },
            },
        ]
    }
}
FILE_CONTENTS = [build_jpeg(), build_jpeg()[:200], b"Name,Price\nKettle,1e999\n", b"Name\n\x00\n"]


def build_request_strategy(operation, known_ids):
    """Generate the keyword arguments of `AsyncClient.request`. Ids come from `known_ids`."""
    ids = st.sampled_from([str(known_id) for known_id in known_ids])

    def build_request(path_id, query, body, file_content):
        url = f"{operation.build_url(path_id)}?{urlencode(_encode_fields(query))}"
        return {
            "method": operation.method,
            "url": url,
            **_encode_body(operation.body.media_type, body, file_content),
        }

    return st.builds(
        build_request,
        ids,
        _build_value_strategy(_build_query_schema(operation), ids),
        _build_value_strategy(operation.body.schema, ids),
        st.sampled_from(FILE_CONTENTS) | st.binary(),
    )


def _build_query_schema(operation):
    parameters = operation.query_parameters
    return {
        "type": "object",
        "additionalProperties": False,
        "properties": {parameter["name"]: parameter["schema"] for parameter in parameters},
        "required": [parameter["name"] for parameter in parameters if parameter["required"]],
        **QUERY_RULES.get(str(operation), {}),
    }


def _build_value_strategy(schema, ids):
    root_schema = {**schema, "components": {"schemas": SCHEMAS}}
    values = from_schema(root_schema, custom_formats={"uuid": ids})
    return values | values.flatmap(_replace_one_value)


@st.composite
def _replace_one_value(draw, container):
    if not container:
        return container
    keys = list(container) if isinstance(container, dict) else range(len(container))
    key = draw(st.sampled_from(keys))
    value = container[key]
    result = container.copy()
    if value and isinstance(value, dict | list):
        result[key] = draw(_replace_one_value(value))
    else:
        result[key] = draw(st.sampled_from(BOUNDARY_VALUES))
    return result


def _encode_fields(fields):
    return {
        name: str(value).encode(errors="surrogatepass")
        for name, value in fields.items()
        if value is not None
    }


def _encode_body(media_type, body, file_content):
    if media_type == "application/json":
        # httpx's `json` argument refuses NaN and lone surrogates.
        return {"content": json.dumps(body), "headers": {"Content-Type": media_type}}
    if media_type == "multipart/form-data":
        return {"data": _encode_fields(body), "files": {"file": file_content}}
    return {}
