from flask import Blueprint, Response
from flask_jwt_extended import get_jwt_identity, jwt_required

from paytide_server import clock
from paytide_server.routes.context import create_response, get_settings, parse_body
from paytide_server.schemas import SyncRequest
from paytide_server.services import groups, sync

blueprint = Blueprint('sync', __name__, url_prefix='/v1/sync')


@blueprint.post('')
@jwt_required()
def sync_records() -> Response:
    body = parse_body(SyncRequest)
    result = sync.sync_records(get_jwt_identity(), body, get_settings(), clock.get_current_time())
    return create_response(result)


@blueprint.delete('')
@jwt_required()
def delete_group() -> Response:
    groups.delete_group(get_jwt_identity())
    return Response(status=204)
