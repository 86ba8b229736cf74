from typing import Self

from pydantic import model_validator

from fixfolio.accounts.models import Role
from fixfolio.core.schemas import ApiModel, ShortText


class RoleChoice(ApiModel):
    role: Role
    invite_code: ShortText | None = None

    @model_validator(mode="after")
    def require_invite_code(self) -> Self:
        if self.role == Role.BUSINESS and self.invite_code is None:
            raise ValueError("inviteCode is required when role is business")
        return self
