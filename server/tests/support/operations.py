"""The API's operations, as the committed openapi.json describes them."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())


@dataclass(frozen=True)
class RequestBody:
    media_type: str | None
    schema: dict


EMPTY_BODY = RequestBody(media_type=None, schema={"const": {}})


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def has_path_id(self):
        return "{" in self.path

    @property
    def body(self):
        if "requestBody" not in self.definition:
            return EMPTY_BODY
        [(media_type, media)] = self.definition["requestBody"]["content"].items()
        return RequestBody(media_type, media["schema"])

    @property
    def query_parameters(self):
        parameters = self.definition.get("parameters", [])
        return [parameter for parameter in parameters if parameter["in"] == "query"]

    @property
    def has_input(self):
        return bool(self.query_parameters) or self.body is not EMPTY_BODY

    def build_url(self, path_id):
        return re.sub(r"\{\w+\}", str(path_id), self.path)


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
