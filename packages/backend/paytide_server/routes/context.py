"""Access to the current request's settings and body, and response serialization."""

import json
from typing import TypeVar, cast

from flask import Response, current_app, request
from pydantic import ValidationError
from werkzeug.exceptions import RequestEntityTooLarge

from paytide_server.config import Settings
from paytide_server.errors import InvalidRequestError
from paytide_server.schemas import Schema

SchemaType = TypeVar('SchemaType', bound=Schema)


def get_settings() -> Settings:
    return cast(Settings, current_app.config['SETTINGS'])


def parse_body(schema: type[SchemaType]) -> SchemaType:
    """Validate the JSON body against `schema`. An empty body is equivalent to `{}`."""
    content = request.get_data()
    # Werkzeug truncates a chunked body at the limit instead of rejecting it.
    if request.content_length is None and len(content) == request.max_content_length:
        raise RequestEntityTooLarge
    # json.loads accepts NaN and lone surrogates, so validation can name the row that has them.
    try:
        body = json.loads(content or b'{}')
    except (ValueError, RecursionError):
        raise InvalidRequestError('Request body is not valid JSON') from None
    try:
        return schema.model_validate(body, by_name=False)
    except ValidationError as error:
        first_error = error.errors()[0]
        field = '.'.join(str(segment) for segment in first_error['loc'])
        raise InvalidRequestError(first_error['msg'], field or None) from None


def create_response(body: Schema, status: int = 200) -> Response:
    return Response(
        body.model_dump_json(),
        status,
        headers={'Cache-Control': 'no-store'},
        mimetype='application/json',
    )
