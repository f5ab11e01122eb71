from flask import Blueprint, Response, request
from flask_jwt_extended import create_access_token, get_jwt_identity, jwt_required

from paytide_server import clock
from paytide_server.routes.context import create_response, get_settings, parse_body
from paytide_server.schemas import DeviceListResponse, RegistrationRequest, RegistrationResponse
from paytide_server.services import devices, rate_limit

blueprint = Blueprint('devices', __name__, url_prefix='/v1/devices')


@blueprint.post('')
def register_device() -> Response:
    registration = parse_body(RegistrationRequest)
    now = clock.get_current_time()
    rate_limit.count_registration_attempt(request.remote_addr or '', get_settings(), now)
    device_id = devices.register_device(registration, now)
    return create_response(RegistrationResponse(sync_key=create_access_token(device_id)), 201)


@blueprint.get('')
@jwt_required()
def list_devices() -> Response:
    return create_response(DeviceListResponse(devices=devices.list_devices(get_jwt_identity())))


@blueprint.delete('/current')
@jwt_required()
def delete_device() -> Response:
    devices.delete_device(get_jwt_identity(), clock.get_current_time())
    return Response(status=204)
