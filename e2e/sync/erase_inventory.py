"""Erases the records and sync state of the owner whose id is the first argument."""

import sys
from uuid import UUID

from fixfolio.core.database import run_with_database
from fixfolio.inventory.service import erase_inventory

if __name__ == "__main__":
    run_with_database(lambda db: erase_inventory(db, UUID(sys.argv[1])))
