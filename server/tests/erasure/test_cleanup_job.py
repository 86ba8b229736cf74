import pytest
from sqlalchemy import func, select

from fixfolio.accounts.models import UserSession, VerificationCode
from fixfolio.core.rate_limits import RateLimitCounter
from fixfolio.erasure.tasks import remove_expired_data
from fixfolio.photos.models import PhotoFile
from tests.factories.accounts import request_code
from tests.factories.inventory import build_deletion, build_item, build_photo, push_changes
from tests.factories.messaging import create_message
from tests.factories.photos import upload_photo
from tests.support.timestamps import backdate_column


@pytest.fixture
def run_cleanup_after(db, settings):
    """Runs the job now, and again as if `days` had passed."""

    async def run_cleanup(days):
        await remove_expired_data(db, settings)
        await backdate_column(db, PhotoFile.unreferenced_since, days=days)
        await remove_expired_data(db, settings)
        await db.commit()

    return run_cleanup


@pytest.fixture
async def item_with_photo(owner):
    item = build_item()
    photo = build_photo(item, id=await upload_photo(owner.client))
    await push_changes(owner.client, items=[item], photos=[photo])
    return item


@pytest.mark.parametrize(
    ("column", "age", "expected_row_count"),
    [
        (VerificationCode.expires_at, {"minutes": 9}, 1),
        (VerificationCode.expires_at, {"minutes": 10}, 0),
        (RateLimitCounter.expires_at, {"minutes": 59}, 2),
        (RateLimitCounter.expires_at, {"minutes": 60}, 0),
        (UserSession.last_used_at, {"days": 89}, 1),
        (UserSession.last_used_at, {"days": 91}, 0),
    ],
    ids=str,
)
async def test_only_expired_rows_are_removed(
    db, settings, client, mailbox, owner, column, age, expected_row_count
):
    await request_code(client, mailbox, owner.user.email)
    await backdate_column(db, column, **age)

    await remove_expired_data(db, settings)

    assert await db.scalar(select(func.count(column))) == expected_row_count


@pytest.mark.parametrize(("days", "is_kept"), [(6, True), (8, False)])
async def test_unreferenced_photo_file_is_kept_for_7_days(
    owner, run_cleanup_after, list_photo_files, days, is_kept
):
    await upload_photo(owner.client)

    await run_cleanup_after(days=days)

    assert bool(list_photo_files()) is is_kept


@pytest.mark.usefixtures("item_with_photo")
async def test_photo_file_of_an_item_is_kept(run_cleanup_after, list_photo_files):
    await run_cleanup_after(days=8)

    assert list_photo_files() != []


async def test_photo_file_of_a_deleted_item_is_removed(
    owner, item_with_photo, run_cleanup_after, list_photo_files
):
    await push_changes(owner.client, deletions=[build_deletion("item", item_with_photo)])

    await run_cleanup_after(days=8)

    assert list_photo_files() == []


async def test_photo_file_of_a_message_is_kept(
    db, owner, thread_id, run_cleanup_after, list_photo_files
):
    await create_message(db, owner.user, thread_id, [await upload_photo(owner.client)])

    await run_cleanup_after(days=8)

    assert list_photo_files() != []
