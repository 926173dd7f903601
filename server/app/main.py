"""Application factory: `uvicorn --factory app.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import CapacityLimiter
from fastapi import FastAPI

from app.api.body_limit import BodyLimitMiddleware
from app.api.deps import AppContext
from app.api.error_responses import add_error_handlers, declare_errors
from app.api.routes import auth, files, health
from app.core.config import Settings
from app.core.database import open_engine
from app.core.errors import ErrorCode
from app.core.limits import MAX_CONCURRENT_LOGINS, MAX_UPLOAD_THREADS
from app.core.security import create_signing_key
from app.services.accounts import AccountLoader
from app.storage.staging import prepare_staging_directory

# The default of 700 objects is below what concurrent uploads keep alive, so each collection
# would promote them and bring the next full collection closer.
GC_THRESHOLD_OBJECTS = 20_000


def configure_garbage_collector() -> None:
    # Full collections then skip the objects that the imports created.
    gc.freeze()
    gc.set_threshold(GC_THRESHOLD_OBJECTS)


@asynccontextmanager
async def open_context(_app: FastAPI) -> AsyncIterator[dict[str, AppContext]]:
    """Create the worker's resources at startup. Invalid settings abort the startup."""
    settings = Settings()
    configure_garbage_collector()
    prepare_staging_directory(settings.storage_directory)
    upload_limiter = CapacityLimiter(MAX_UPLOAD_THREADS)
    with open_engine(settings.database_url) as engine:
        context = AppContext(
            storage_directory=settings.storage_directory,
            signing_key=create_signing_key(settings.secret_key),
            engine=engine,
            account_loader=AccountLoader(engine, upload_limiter),
            login_limiter=CapacityLimiter(MAX_CONCURRENT_LOGINS),
            upload_limiter=upload_limiter,
        )
        yield {"context": context}


def create_app() -> FastAPI:
    app = FastAPI(
        title="Tailslate",
        version="1.0.0",
        lifespan=open_context,
        responses=declare_errors(ErrorCode.INTERNAL_ERROR, ErrorCode.DATABASE_UNAVAILABLE),
        generate_unique_id_function=lambda route: route.name,
        # The schema is published as server/openapi.json.
        openapi_url=None,
        # Otherwise every request looks up the three OpenTelemetry providers.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    app.include_router(files.router)
    app.include_router(auth.router)
    app.include_router(health.router)
    return app
