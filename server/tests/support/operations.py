"""The API's operations, as the committed openapi.json describes them."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())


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
    def body_schemas(self):
        """The request body's schema, by media type."""
        content = self.definition.get("requestBody", {}).get("content", {})
        return {media_type: media["schema"] for media_type, media in content.items()}

    @property
    def query_parameters(self):
        parameters = self.definition.get("parameters", [])
        return [parameter for parameter in parameters if parameter["in"] == "query"]

    def build_url(self, path_id):
        return re.sub(r"\{\w+\}", str(path_id), self.path)


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
