"""Builds openapi.json from the schemas. Regenerate it with `python -m paytide_server.openapi`."""

import json
from pathlib import Path
from typing import Any

from openapi_pydantic import OpenAPI
from openapi_pydantic.util import PydanticSchema, construct_open_api_with_schema_class

from paytide_server import schemas

OPENAPI_PATH = Path(__file__).resolve().parents[1] / 'openapi.json'

ERROR_DESCRIPTIONS = {
    401: 'The sync key, or the join token in `join` mode, is not recognised.',
    409: '`cursor_ahead`: upload all records again with `since` 0.',
    413: '`payload_too_large` for the request or its winners, or `quota_exceeded` for the group.',
    422: 'The body is invalid and nothing was stored. `error.field` names the value.',
    426: '`newer_schema`: the request has uploads, and the group has a higher `schemaVersion`.',
    429: 'Too many registrations from this address.',
    500: 'Unexpected server error.',
    503: 'The database is unavailable.',
}


def render_openapi() -> str:
    document = OpenAPI.model_validate(
        {
            'openapi': '3.1.0',
            'info': {
                'title': 'Paytide sync API',
                'version': '1',
                'description': 'Timestamps are milliseconds since the Unix epoch.',
            },
            'paths': _describe_paths(),
            'security': [{'syncKey': []}],
            'components': {'securitySchemes': {'syncKey': {'type': 'http', 'scheme': 'bearer'}}},
        }
    )
    document = construct_open_api_with_schema_class(document)
    content = document.model_dump(mode='json', by_alias=True, exclude_none=True)
    return json.dumps(content, indent=4, sort_keys=True) + '\n'


def _describe_paths() -> dict[str, Any]:
    return {
        '/v1/devices': {
            'post': {
                'operationId': 'registerDevice',
                'security': [],
                'requestBody': {'content': _describe_content(schemas.RegistrationRequest)},
                'responses': {
                    '201': _describe_response('The new sync key.', schemas.RegistrationResponse),
                    **_describe_errors(401, 413, 422, 429),
                },
            },
            'get': {
                'operationId': 'listDevices',
                'responses': {
                    '200': _describe_response("The group's devices.", schemas.DeviceListResponse),
                    **_describe_errors(401),
                },
            },
        },
        '/v1/devices/current': {
            'delete': {
                'operationId': 'deleteDevice',
                'responses': {
                    '204': _describe_response('The calling device was removed from its group.'),
                    **_describe_errors(401),
                },
            },
        },
        '/v1/sync': {
            'post': {
                'operationId': 'syncRecords',
                'requestBody': {
                    'required': True,
                    'content': _describe_content(schemas.SyncRequest),
                },
                'responses': {
                    '200': _describe_response(
                        'The page after `since`, and the winner over each rejected upload.',
                        schemas.SyncResponse,
                    ),
                    **_describe_errors(401, 409, 413, 422, 426),
                },
            },
            'delete': {
                'operationId': 'deleteGroup',
                'responses': {
                    '204': _describe_response('The group, its devices and records were deleted.'),
                    **_describe_errors(401),
                },
            },
        },
        '/health': {
            'get': {
                'operationId': 'getHealth',
                'security': [],
                'responses': {
                    '200': _describe_response('The database answers.', schemas.HealthResponse),
                    **_describe_errors(),
                },
            },
        },
    }


def _describe_content(schema: type[schemas.Schema]) -> dict[str, Any]:
    return {'application/json': {'schema': PydanticSchema(schema_class=schema)}}


def _describe_response(
    description: str, schema: type[schemas.Schema] | None = None
) -> dict[str, Any]:
    return {
        'description': description,
        'headers': {'X-Request-ID': {'required': True, 'schema': {'type': 'string'}}},
        'content': _describe_content(schema) if schema else None,
    }


def _describe_errors(*statuses: int) -> dict[str, Any]:
    responses = {
        str(status): _describe_response(ERROR_DESCRIPTIONS[status], schemas.ErrorResponse)
        for status in (*statuses, 500, 503)
    }
    if '429' in responses:
        responses['429']['headers']['Retry-After'] = {
            'required': True,
            'schema': {'type': 'integer'},
        }
    return responses


if __name__ == '__main__':
    OPENAPI_PATH.write_text(render_openapi(), encoding='utf-8')
