import re
from typing import Annotated, Any, Literal

from pydantic import BaseModel, Field, TypeAdapter, ValidationError

from fixfolio.businesses.importing.records import SourceRecord
from fixfolio.core.tables import TableError, decode_text

_HSTORE_STRING = r'"((?:[^"\\]|\\.)*)"'
_HSTORE_PAIR = re.compile(f"{_HSTORE_STRING}=>{_HSTORE_STRING}")
_HSTORE_ESCAPE = re.compile(r"\\(.)")
_VERTICES = TypeAdapter(list[Annotated[list[float], Field(min_length=2)]])


class Geometry(BaseModel):
    type: str
    coordinates: list[Any] = []


class Feature(BaseModel):
    id: str | int | None = None
    properties: dict[str, Any] | None = None
    geometry: Geometry | None = None


class FeatureCollection(BaseModel):
    type: Literal["FeatureCollection"]
    features: list[Any]


def read_geojson_records(content: bytes) -> list[SourceRecord]:
    try:
        collection = FeatureCollection.model_validate_json(decode_text(content))
    except ValidationError as error:
        cause = error.errors()[0]["msg"]
        raise TableError(f"file must be a GeoJSON FeatureCollection: {cause}") from error
    return [
        _read_feature(f"feature {number}", feature)
        for number, feature in enumerate(collection.features, start=1)
    ]


def _read_feature(location: str, value: object) -> SourceRecord:
    try:
        feature = Feature.model_validate(value)
        center = _compute_center(feature.geometry)
    except ValidationError as error:
        return SourceRecord(location, {}, f"invalid GeoJSON feature: {error.errors()[0]['msg']}")
    tags = _read_tags(feature.properties or {})
    return SourceRecord(location, {"@id": _get_osm_id(feature, tags), **tags, **center})


def _read_tags(properties: dict[str, Any]) -> dict[str, str]:
    # GDAL writes the tags without a column of their own to other_tags, as hstore text or JSON.
    other_tags = properties.get("other_tags") or properties.get("tags")
    if not isinstance(other_tags, dict):
        other_tags = _parse_hstore(str(other_tags or ""))
    return {
        key: text
        for key, value in [*other_tags.items(), *properties.items()]
        if value is not None and (text := str(value).strip())
    }


def _parse_hstore(text: str) -> dict[str, str]:
    return {key: _HSTORE_ESCAPE.sub(r"\1", value) for key, value in _HSTORE_PAIR.findall(text)}


def _get_osm_id(feature: Feature, tags: dict[str, str]) -> str:
    """Return an id such as "node/123". GDAL omits the type, which the geometry implies."""
    if "osm_way_id" in tags:
        return f"way/{tags['osm_way_id']}"
    if "osm_id" in tags and feature.geometry:
        element_type = {"Point": "node", "LineString": "way"}.get(feature.geometry.type, "relation")
        return f"{element_type}/{tags['osm_id']}"
    return str(feature.id or "")


def _compute_center(geometry: Geometry | None) -> dict[str, str]:
    """Return the centre of the geometry's bounding box as `lat` and `lng` tags."""
    if geometry is None or not geometry.coordinates:
        return {}
    vertices = _VERTICES.validate_python(_list_vertices(geometry.coordinates))
    lngs = [vertex[0] for vertex in vertices]
    lats = [vertex[1] for vertex in vertices]
    return {"lat": str((min(lats) + max(lats)) / 2), "lng": str((min(lngs) + max(lngs)) / 2)}


def _list_vertices(coordinates: list[Any]) -> list[list[Any]]:
    if coordinates and all(isinstance(part, list) for part in coordinates):
        return [vertex for part in coordinates for vertex in _list_vertices(part)]
    return [coordinates]
