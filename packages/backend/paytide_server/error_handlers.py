"""Converts every failure to the envelope `{error: {code, message, requestId, field?}}`."""

from flask import Flask, Response, g, request
from flask_jwt_extended import JWTManager
from sqlalchemy import exc as database_errors
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from paytide_server.errors import (
    ApiError,
    DatabaseUnavailableError,
    PayloadTooLargeError,
    UnauthorizedError,
)
from paytide_server.request_logging import logger
from paytide_server.routes.context import create_response
from paytide_server.schemas import ErrorCode, ErrorDetail, ErrorResponse

HTTP_ERROR_CODES: dict[int, ErrorCode] = {404: 'not_found', 405: 'method_not_allowed'}


def register_error_handlers(app: Flask, jwt_manager: JWTManager) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_body)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(database_errors.OperationalError, _handle_database_error)
    app.register_error_handler(database_errors.TimeoutError, _handle_database_error)
    app.register_error_handler(Exception, _handle_unexpected_error)
    jwt_manager.unauthorized_loader(_handle_token_error)
    jwt_manager.invalid_token_loader(_handle_token_error)


def _handle_api_error(error: ApiError) -> Response:
    g.error_code = error.code
    detail = ErrorDetail(
        code=error.code, message=error.message, request_id=g.request_id, field=error.field
    )
    response = create_response(ErrorResponse(error=detail), error.status)
    response.headers.update(error.headers)
    return response


def _handle_token_error(_reason: str) -> Response:
    return _handle_api_error(UnauthorizedError())


def _handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    message = f'Request body exceeds {request.max_content_length} bytes'
    return _handle_api_error(PayloadTooLargeError(message))


def _handle_http_error(http_error: HTTPException) -> Response:
    error = ApiError(http_error.name)
    error.status = http_error.code or 400
    error.code = HTTP_ERROR_CODES.get(error.status, 'bad_request')
    error.headers = {name: value for name, value in http_error.get_headers() if name == 'Allow'}
    return _handle_api_error(error)


def _handle_database_error(error: database_errors.SQLAlchemyError) -> Response:
    # Operational errors describe the connection, a lock or the disk, never a row's values.
    fields = {'requestId': g.request_id, 'reason': str(error.__cause__ or error)}
    logger.error('database_unavailable', extra={'fields': fields})
    return _handle_api_error(DatabaseUnavailableError('The database is unavailable'))


def _handle_unexpected_error(error: Exception) -> Response:
    logger.error('unhandled_error', exc_info=error, extra={'fields': {'requestId': g.request_id}})
    return _handle_api_error(ApiError('Internal server error'))
