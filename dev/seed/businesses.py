import csv
import re
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from fixfolio.accounts.models import Role, User
from fixfolio.businesses.models import Business
from fixfolio.businesses.postcodes import resolve_postcode

BUSINESSES_FILE = Path(__file__).with_name("businesses.csv")
TEST_LOGIN_BUSINESS_NAME = "Saffron Hill Cycles"


async def seed_businesses(db: AsyncSession) -> dict[str, User]:
    """Add the invented businesses, and return their staff accounts by business name."""
    staff_by_business_name = {}
    for row in csv.DictReader(BUSINESSES_FILE.read_text(encoding="utf-8").splitlines()):
        postcode, position = await resolve_postcode(db, row["postcode"])
        business = Business(
            name=row["name"],
            categories=row["categories"].split(),
            address=row["address"],
            postcode=postcode,
            lat=position.lat,
            lng=position.lng,
            phone=row["phone"],
            website=f"https://{build_slug(row['name'])}.example",
            hours_text=row["hours"].replace("|", "\n"),
            description=row["description"],
        )
        db.add(business)
        await db.flush()
        staff = User(email=get_staff_email(business), role=Role.BUSINESS, business_id=business.id)
        db.add(staff)
        staff_by_business_name[business.name] = staff
    await db.flush()
    return staff_by_business_name


def get_staff_email(business: Business) -> str:
    if business.name == TEST_LOGIN_BUSINESS_NAME:
        return "business@example.com"
    return f"{build_slug(business.name)}@example.com"


def build_slug(name: str) -> str:
    return re.sub(r"\W+", "-", name.lower())
