from typing import Any

from pydantic.json_schema import models_json_schema

from fixfolio.messaging.events import ClientEvent, ServerEvent


def add_socket_schemas(document: dict[str, Any]) -> None:
    """Add the socket's frames to an OpenAPI `document`, which has no notion of a WebSocket."""
    _, schema = models_json_schema(
        [(ClientEvent, "validation"), (ServerEvent, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = dict(sorted((schema["$defs"] | components["schemas"]).items()))
