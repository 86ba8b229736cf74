import gc
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from fixfolio.accounts.router import router as accounts_router
from fixfolio.businesses.router import router as businesses_router
from fixfolio.core.database import create_database_engine, create_session_factory
from fixfolio.core.error_handlers import add_error_handlers
from fixfolio.core.health import router as health_router
from fixfolio.core.logs import configure_logging
from fixfolio.core.middleware import BodyLimitMiddleware, RequestIdMiddleware
from fixfolio.core.schemas import ErrorResponse
from fixfolio.core.settings import Settings
from fixfolio.erasure.router import router as erasure_router
from fixfolio.exports.router import router as exports_router
from fixfolio.imports.router import router as imports_router
from fixfolio.inventory.router import router as inventory_router
from fixfolio.messaging.openapi import add_socket_schemas
from fixfolio.messaging.router import router as messaging_router
from fixfolio.photos.router import router as photos_router
from fixfolio.roles.router import router as roles_router

ROUTERS = (
    health_router,
    accounts_router,
    roles_router,
    erasure_router,
    businesses_router,
    photos_router,
    inventory_router,
    messaging_router,
    imports_router,
    exports_router,
)


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the ASGI application. Without `settings`, they are read from the environment."""
    configure_logging()
    app = _build_api()
    app.state.settings = settings or Settings()
    # Each full garbage collection would otherwise pause requests to scan every imported module.
    gc.freeze()
    return app


def export_openapi() -> str:
    document = _build_api().openapi()
    add_socket_schemas(document)
    return json.dumps(document, indent=2)


def _build_api() -> FastAPI:
    app = FastAPI(
        title="Fixfolio",
        version=version("fixfolio"),
        lifespan=_run_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={status: {"model": ErrorResponse} for status in (401, 503)},
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestIdMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    app.state.session_factory = create_session_factory(engine)
    try:
        yield
    finally:
        await engine.dispose()
