from fastapi import APIRouter

from fixfolio.accounts import codes, service, sessions
from fixfolio.accounts.dependencies import ClientIp, CurrentAuthentication, CurrentUser
from fixfolio.accounts.schemas import (
    CodeRequest,
    CodeVerification,
    SignInResponse,
    SocketTokenResponse,
    UserResponse,
    UserUpdate,
)
from fixfolio.accounts.tokens import TokenClaims, encode_socket_token
from fixfolio.core.database import DbSession
from fixfolio.core.settings import AppSettings

router = APIRouter(tags=["accounts"])


@router.post("/auth/request", status_code=204)
async def request_sign_in_code(
    body: CodeRequest, client_ip: ClientIp, db: DbSession, settings: AppSettings
) -> None:
    await codes.send_code(db, settings, codes.SIGN_IN, body.email, client_ip)


@router.post("/auth/verify")
async def verify_sign_in_code(
    body: CodeVerification, db: DbSession, settings: AppSettings
) -> SignInResponse:
    await codes.redeem_code(db, settings, codes.SIGN_IN, body.email, body.code)
    user = await service.get_or_create_user(db, body.email)
    sessions.require_active_account(user)
    token = await sessions.create_session(db, settings, user)
    return SignInResponse(token=token, user=service.build_user_response(user, settings))


@router.post("/auth/socket-token")
async def create_socket_token(
    authentication: CurrentAuthentication, settings: AppSettings
) -> SocketTokenResponse:
    claims = TokenClaims(authentication.user.id, authentication.session_id)
    return SocketTokenResponse(token=encode_socket_token(settings, claims))


@router.delete("/auth/session", status_code=204)
async def delete_session(authentication: CurrentAuthentication, db: DbSession) -> None:
    await sessions.revoke_session(db, authentication.session_id)


@router.get("/account")
async def get_account(user: CurrentUser, settings: AppSettings) -> UserResponse:
    return service.build_user_response(user, settings)


@router.patch("/account")
async def update_account(
    body: UserUpdate, user: CurrentUser, db: DbSession, settings: AppSettings
) -> UserResponse:
    await service.update_profile(db, user, body)
    return service.build_user_response(user, settings)


@router.post("/account/email/request", status_code=204)
async def request_email_change(
    body: CodeRequest, _user: CurrentUser, client_ip: ClientIp, db: DbSession, settings: AppSettings
) -> None:
    await codes.send_code(db, settings, codes.EMAIL_CHANGE, body.email, client_ip)


@router.post("/account/email/verify")
async def verify_email_change(
    body: CodeVerification, user: CurrentUser, db: DbSession, settings: AppSettings
) -> UserResponse:
    await codes.redeem_code(db, settings, codes.EMAIL_CHANGE, body.email, body.code)
    await service.change_email(db, user, body.email)
    return service.build_user_response(user, settings)
