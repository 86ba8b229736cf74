import json

import pytest

POINT = {"type": "Point", "coordinates": [-1.55, 53.8]}
RING = [[-1.56, 53.79], [-1.54, 53.79], [-1.54, 53.81], [-1.56, 53.81], [-1.56, 53.79]]


def build_feature(geometry=POINT, **properties):
    properties = {"name": "Spokes", "shop": "bicycle", **properties}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


@pytest.fixture
def import_features(import_file):
    async def run_import(*features):
        collection = {"type": "FeatureCollection", "features": features}
        return await import_file(json.dumps(collection), file_name="shops.geojson")

    return run_import


@pytest.mark.parametrize(
    "geometry",
    [
        POINT,
        {"type": "LineString", "coordinates": RING},
        {"type": "Polygon", "coordinates": [RING]},
        {"type": "MultiPolygon", "coordinates": [[RING]]},
    ],
    ids=lambda geometry: geometry["type"],
)
async def test_import_locates_a_feature_at_its_centre(import_features, load_businesses, geometry):
    await import_features(build_feature(geometry))

    [business] = await load_businesses()
    assert (business.lat, business.lng) == (53.8, -1.55)


@pytest.mark.parametrize(
    "properties",
    [
        pytest.param({"description": 'Wheels, 26" too'}, id="property"),
        pytest.param({"other_tags": r'"a"=>"b","description"=>"Wheels, 26\" too"'}, id="hstore"),
        pytest.param({"other_tags": {"description": 'Wheels, 26" too'}}, id="object"),
    ],
)
async def test_import_reads_each_tag_encoding(import_features, load_businesses, properties):
    await import_features(build_feature(**properties))

    [business] = await load_businesses()
    assert business.description == 'Wheels, 26" too'


async def test_import_joins_the_address_tags(import_features, load_businesses):
    tags = {"addr:housenumber": 12, "addr:street": "Mill Hill", "addr:city": "Leeds"}

    await import_features(build_feature(**tags))

    [business] = await load_businesses()
    assert business.address == "12 Mill Hill, Leeds"


async def test_import_marks_an_untagged_branch_of_a_brand_as_a_chain(
    import_features, load_businesses
):
    other_point = {"type": "Point", "coordinates": [-1.7, 53.9]}

    await import_features(build_feature(brand="Spokes"), build_feature(other_point))

    assert [business.is_independent for business in await load_businesses()] == [False, False]


@pytest.mark.parametrize(
    ("gdal_properties", "osm_id"), [({"osm_id": "7"}, "node/7"), ({"osm_way_id": "7"}, "way/7")]
)
async def test_import_matches_gdal_ids_with_osm_ids(
    import_features, load_businesses, gdal_properties, osm_id
):
    await import_features(build_feature(**gdal_properties))

    await import_features({**build_feature(name="Renamed"), "id": osm_id})

    assert [business.name for business in await load_businesses()] == ["Renamed"]


@pytest.mark.parametrize(
    "feature",
    [
        pytest.param(None, id="null"),
        pytest.param(build_feature(None), id="no geometry"),
        pytest.param(build_feature({"type": "Point", "coordinates": [1]}), id="one coordinate"),
        pytest.param(build_feature(name="a\0b"), id="NUL in the name"),
    ],
)
async def test_import_skips_only_the_invalid_feature(import_features, feature):
    result = await import_features(feature, build_feature(name="Valid"))

    assert "1 created, 0 updated, 0 unchanged, 1 skipped." in result.output


@pytest.mark.parametrize("text", ["", "{", "[]", '{"type": "Point"}'])
async def test_import_fails_for_a_file_that_is_not_a_feature_collection(import_file, text):
    result = await import_file(text, file_name="shops.geojson")

    assert result.stderr.startswith("Error: file must be a GeoJSON FeatureCollection")
