"""Import keys, by which the app recognises an item that it has already imported."""

import json
from collections import Counter
from dataclasses import dataclass, field
from hashlib import sha256
from uuid import UUID

from fixfolio.inventory.schemas import ItemRecord

IMPORT_KEY_LENGTH = 32


@dataclass
class ItemRegistry:
    """The distinct items of one file, by import key."""

    items: dict[str, ItemRecord] = field(default_factory=dict)
    _occurrence_counts: Counter[str] = field(default_factory=Counter)

    def register_item(self, item: ItemRecord, source_id: str) -> ItemRecord:
        """Add `item` with its import key, or return the item that an earlier row added."""
        import_key = _parse_uuid(source_id)
        earlier_item = self.items.get(import_key) if import_key else None
        # Fixfolio's export repeats an item for each of its warranties.
        if earlier_item and _has_same_content(earlier_item, item):
            return earlier_item
        if earlier_item or not import_key:
            import_key = self._derive_import_key(item, source_id)
        item.import_key = import_key
        self.items[import_key] = item
        return item

    def _derive_import_key(self, item: ItemRecord, source_id: str) -> str:
        # Price and notes are left out, so correcting them in the file does not duplicate the item.
        texts = [source_id, item.name, item.brand, item.model_number, item.serial_number]
        identity = json.dumps([*texts, str(item.purchase_date)])
        # Two identical rows are two items.
        self._occurrence_counts[identity] += 1
        digest = sha256(f"{identity}{self._occurrence_counts[identity]}".encode())
        return digest.hexdigest()[:IMPORT_KEY_LENGTH]


def _parse_uuid(text: str) -> str | None:
    try:
        return str(UUID(text))
    except ValueError:
        return None


def _has_same_content(first: ItemRecord, second: ItemRecord) -> bool:
    generated_fields = {"id", "import_key"}
    return first.model_dump(exclude=generated_fields) == second.model_dump(exclude=generated_fields)
