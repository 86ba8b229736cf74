from fixfolio.businesses.invites import create_invite
from fixfolio.businesses.models import Business, Postcode


def build_business(**overrides):
    defaults = {
        "name": "Clerkenwell Computer Clinic",
        "categories": ["computer"],
        "lat": 51.52,
        "lng": -0.1,
        "postcode": "EC1A 1BB",
    }
    return Business(**{**defaults, **overrides})


async def create_business(db, **overrides):
    business = build_business(**overrides)
    db.add(business)
    await db.commit()
    return business


async def create_postcode(db, code="EC1A 1BB", lat=51.52, lng=-0.1):
    db.add(Postcode(code=code, lat=lat, lng=lng))
    await db.commit()


async def create_invite_code(db, business):
    code = create_invite(db, business.id)
    await db.commit()
    return code
