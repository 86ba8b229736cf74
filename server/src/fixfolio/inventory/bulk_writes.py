"""Writes of many rows in one statement.

The rows are sent as one JSON array, which is faster than binding a parameter for each value.
"""

from collections.abc import Sequence
from functools import cache

from pydantic import BaseModel
from pydantic_core import to_json
from sqlalchemy import Text, Uuid, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import JSON, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.inventory.models import RecordModel, RevisionedModel, SyncState, Tombstone
from fixfolio.inventory.schemas import Deletion, RecordKey, SyncRecord

SERVER_COLUMN_NAMES = ("owner_id", "revision")


async def upsert_records(
    db: AsyncSession, model: type[RecordModel], state: SyncState, records: Sequence[SyncRecord]
) -> None:
    await _write_rows(db, _build_upsert(model), state, records)


async def insert_tombstones(db: AsyncSession, state: SyncState, keys: Sequence[RecordKey]) -> None:
    deletions = [Deletion(type=key.type, id=key.id) for key in keys]
    await _write_rows(db, _build_insert(Tombstone).on_conflict_do_nothing(), state, deletions)


async def _write_rows(
    db: AsyncSession, statement: Insert, state: SyncState, rows: Sequence[BaseModel]
) -> None:
    parameters = {
        "rows_json": to_json(rows, by_alias=False).decode(),
        "owner_id": state.owner_id,
        "previous_revision": state.revision,
    }
    connection = await db.connection()
    await connection.execute(statement, parameters)
    state.revision += len(rows)


@cache
def _build_insert(model: type[RevisionedModel]) -> Insert:
    """Build the statement that inserts each row of `rows_json` under the owner's next revision."""
    json_columns = [
        column(table_column.name, table_column.type)
        for table_column in model.__table__.columns
        if table_column.name not in SERVER_COLUMN_NAMES
    ]
    json_rows = (
        func.json_to_recordset(cast(bindparam("rows_json", type_=Text), JSON))
        .table_valued(*json_columns)
        .render_derived(with_types=True)
    )
    revision = bindparam("previous_revision", type_=model.revision.type) + func.row_number().over()
    return insert(model).from_select(
        [*SERVER_COLUMN_NAMES, *json_rows.columns.keys()],
        select(bindparam("owner_id", type_=Uuid), revision, json_rows),
    )


@cache
def _build_upsert(model: type[RecordModel]) -> Insert:
    statement = _build_insert(model)
    return statement.on_conflict_do_update(
        index_elements=[model.id, model.owner_id],
        set_={name: value for name, value in statement.excluded.items() if not value.primary_key},
    )
