"""The health check for load balancers."""

from sqlalchemy import select

from sumtick.api import Blueprint
from sumtick.errors import ApiError
from sumtick.extensions import db
from sumtick.rate_limits import limiter
from sumtick.schemas.error import ErrorCode
from sumtick.schemas.health import HealthSchema

blueprint = Blueprint("health", __name__, description=__doc__)


@blueprint.get("/health")
@blueprint.doc(operationId="checkHealth", security=[])
@blueprint.response(200, HealthSchema)
@blueprint.document_errors(ErrorCode.SERVICE_UNAVAILABLE)
def check_health() -> dict[str, str]:
    """Check that this process reaches PostgreSQL and Redis."""
    db.session.execute(select(1))
    if not limiter.storage.check():
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE)
    return {"status": "ok"}
