from datetime import timedelta

from sqlalchemy import update


async def backdate_column(db, column, **duration):
    """Move every timestamp in `column` back by `duration`, as if that time had passed."""
    await db.execute(update(column.table).values({column.key: column - timedelta(**duration)}))
    await db.commit()
