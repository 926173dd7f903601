from fastapi import APIRouter
from sqlalchemy import text

from app.api.deps import ContextDep
from app.schemas import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health")
def get_health(context: ContextDep) -> HealthResponse:
    """Report whether the server can reach its database."""
    with context.engine.connect() as connection:
        connection.execute(text("SELECT 1"))
    return HealthResponse(status="ok")
