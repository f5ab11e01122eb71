from flask import Blueprint, Response

from paytide_server.routes.context import create_response
from paytide_server.schemas import HealthResponse
from paytide_server.services import health

blueprint = Blueprint('health', __name__)


@blueprint.get('/health')
def get_health() -> Response:
    health.check_database()
    return create_response(HealthResponse(status='ok'))
