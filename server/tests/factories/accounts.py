from dataclasses import dataclass
from uuid import uuid4

from httpx import AsyncClient

from fixfolio.accounts.models import Role, User


@dataclass(frozen=True)
class Account:
    """A signed-in user, with a client that sends its bearer token."""

    user: User
    token: str
    client: AsyncClient

    @property
    def id(self):
        return self.user.id

    @property
    def headers(self):
        return build_auth_headers(self.token)


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def create_user(db, **overrides):
    user = User(**{"email": f"{uuid4().hex}@example.com", "role": Role.OWNER, **overrides})
    db.add(user)
    await db.commit()
    return user


async def request_code(client, mailbox, email):
    response = await client.post("/auth/request", json={"email": email})
    response.raise_for_status()
    return mailbox.get_last_code()


async def verify_code(client, email, code):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def sign_in(client, mailbox, email):
    return await verify_code(client, email, await request_code(client, mailbox, email))


async def join_business(client, invite_code):
    return await client.put("/account/role", json={"role": "business", "inviteCode": invite_code})
