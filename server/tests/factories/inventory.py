from uuid import uuid4

from fixfolio.inventory.schemas import MAX_PUSH_RECORD_COUNT

EARLIER_TIME = "2025-06-01T11:00:00Z"
BASE_TIME = "2025-06-01T12:00:00Z"
LATER_TIME = "2025-06-01T13:00:00Z"

CHANGE_SET_FIELDS = ("items", "warranties", "repairs", "photos", "deletions")


def build_item(**overrides):
    return {
        "id": str(uuid4()),
        "updatedAt": BASE_TIME,
        "name": "Road bike",
        "category": "bike",
        "currency": "GBP",
        "fixPriority": "fine",
        "brand": "Ribble",
        "modelNumber": "Endurance AL",
        "serialNumber": "SN-48151623",
        "purchaseDate": "2024-03-01",
        "purchasePrice": "1299.50",
        "store": "High Street Cycles",
        "conditionNotes": "Rear wheel slightly out of true",
        "importKey": None,
        **overrides,
    }


def build_items(item_count):
    return [build_item(name=f"Road bike {index}") for index in range(item_count)]


def build_warranty(item, **overrides):
    return {
        **_build_child_fields(item),
        "provider": "Ribble",
        "coverage": "Frame and fork",
        "startDate": "2024-03-01",
        "endDate": "2026-03-01",
        "lengthMonths": None,
        "reminder": True,
        "receiptPhotoId": None,
        **overrides,
    }


def build_repair(item, **overrides):
    return {
        **_build_child_fields(item),
        "date": "2025-01-15",
        "outcome": "fixed",
        "businessId": None,
        "businessName": "Canal Side Cycles",
        "description": "New chain",
        "cost": "35.00",
        **overrides,
    }


def build_photo(item, **overrides):
    return {
        **_build_child_fields(item),
        "kind": "condition",
        "width": 64,
        "height": 48,
        "repairId": None,
        "remoteKey": None,
        **overrides,
    }


def build_deletion(record_type, record):
    return {"type": record_type, "id": record["id"]}


async def push_changes(client, **changes):
    response = await client.put("/sync", json=changes)
    return response.raise_for_status().json()


async def push_items_in_batches(client, items):
    for offset in range(0, len(items), MAX_PUSH_RECORD_COUNT):
        await push_changes(client, items=items[offset : offset + MAX_PUSH_RECORD_COUNT])


async def pull_changes(client, cursor=0):
    response = await client.get("/sync", params={"cursor": cursor})
    return response.raise_for_status().json()


def get_changes(response_body):
    """Return the non-empty lists of the change set in `response_body`."""
    return {name: response_body[name] for name in CHANGE_SET_FIELDS if response_body[name]}


def _build_child_fields(item):
    return {"id": str(uuid4()), "updatedAt": BASE_TIME, "itemId": item["id"]}
