"""The routes, error handlers and middleware; everything that needs no settings."""

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException
from starlette.types import Lifespan

from hirfa.auth.router import router as auth_router
from hirfa.error_handlers import ERROR_RESPONSES, handle_exception
from hirfa.errors import ApiError
from hirfa.jobs.router import router as jobs_router
from hirfa.materials.router import router as materials_router
from hirfa.media.router import router as media_router
from hirfa.middleware import BodyLimitMiddleware, ResponseMiddleware
from hirfa.notifications.router import router as notifications_router
from hirfa.pros.router import router as pros_router
from hirfa.quotes.router import router as quotes_router
from hirfa.realtime.router import router as realtime_router
from hirfa.replies.router import router as replies_router
from hirfa.reviews.router import router as reviews_router
from hirfa.system.router import router as system_router
from hirfa.users.router import router as users_router

# Routes are matched in order, so the most requested come first.
ROUTERS = (
    jobs_router,
    materials_router,
    media_router,
    quotes_router,
    replies_router,
    users_router,
    notifications_router,
    pros_router,
    reviews_router,
    auth_router,
    system_router,
    realtime_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Hirfa API",
        version="1.0.0",
        lifespan=lifespan,
        # The schema is published as server/openapi.json. This also removes /docs and /redoc.
        openapi_url=None,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        app.include_router(router)
    for exception_class in (ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(exception_class, handle_exception)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseMiddleware)
    return app
