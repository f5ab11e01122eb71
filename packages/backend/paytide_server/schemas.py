"""Request and response bodies. They drive both validation and openapi.json."""

import json
from typing import Annotated, Any, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_SAFE_INTEGER = 2**53 - 1
MAX_DATA_DEPTH = 32
# PostgreSQL text columns cannot store NUL.
NO_NUL_PATTERN = r'^[^\u0000]*$'


def encode_json(value: object) -> bytes:
    """Return compact UTF-8 JSON. Raise ValueError for NaN, infinity or a lone surrogate."""
    return json.dumps(value, ensure_ascii=False, allow_nan=False, separators=(',', ':')).encode()


def _exceeds_depth(value: object, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(_exceeds_depth(child, max_depth - 1) for child in children)


def _validate_data(data: dict[str, Any]) -> dict[str, Any]:
    if _exceeds_depth(data, MAX_DATA_DEPTH):
        raise ValueError(f'nesting depth exceeds {MAX_DATA_DEPTH}')
    try:
        encode_json(data)
    except ValueError:
        raise ValueError('contains a non-finite number or a lone surrogate') from None
    return data


Timestamp = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
TableName = Annotated[str, Field(min_length=1, max_length=64, pattern=NO_NUL_PATTERN)]
RecordId = Annotated[str, Field(min_length=1, max_length=200, pattern=NO_NUL_PATTERN)]
DeviceName = Annotated[str, Field(max_length=200, pattern=NO_NUL_PATTERN)]
JoinToken = Annotated[str, Field(min_length=16, max_length=256)]
Proof = Annotated[str, Field(min_length=1, max_length=512, pattern=NO_NUL_PATTERN)]
SchemaVersion = Annotated[int, Field(ge=1, le=MAX_SAFE_INTEGER)]
RecordData = Annotated[dict[str, Any], AfterValidator(_validate_data)]
ErrorCode = Literal[
    'bad_request',
    'unauthorized',
    'not_found',
    'method_not_allowed',
    'cursor_ahead',
    'payload_too_large',
    'quota_exceeded',
    'invalid_request',
    'newer_schema',
    'rate_limited',
    'internal_error',
    'database_unavailable',
]


class Schema(BaseModel):
    model_config = ConfigDict(
        strict=True, alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class RegistrationRequest(Schema):
    device_name: DeviceName | None = None
    join_token: JoinToken | None = Field(
        default=None, description='Derived from the sync code. Required in `join` mode.'
    )
    registration_mode: Literal['create', 'join'] = 'create'


class RegistrationResponse(Schema):
    sync_key: str = Field(description='The bearer token of the new device.')


class DeviceSummary(Schema):
    name: str | None
    last_sync_at: Timestamp | None = Field(description='Null until the first sync.')


class DeviceListResponse(Schema):
    devices: list[DeviceSummary]


class Change(Schema):
    table: TableName
    id: RecordId
    updated_at: Timestamp
    data: RecordData = Field(description='Opaque to the server. The app sends `{ciphertext}`.')


class Tombstone(Schema):
    table: TableName
    id: RecordId
    deleted_at: Timestamp
    proof: Proof | None = Field(
        default=None,
        description='Opaque to the server. It lets other devices authenticate the deletion.',
        exclude_if=lambda proof: proof is None,
    )


class SyncRequest(Schema):
    since: Timestamp = Field(description='The last `serverTime` applied, or 0.')
    changes: list[Change] = Field(fail_fast=True)
    tombstones: list[Tombstone] = Field(fail_fast=True)
    schema_version: SchemaVersion = Field(
        default=1, description="The version of the client's record schema."
    )
    require_latest: bool = Field(
        default=False, description="Apply the uploads only if `since` is the group's last revision."
    )


class SyncResponse(Schema):
    server_time: Timestamp = Field(description='The last revision covered; the next `since`.')
    changes: list[Change]
    tombstones: list[Tombstone]
    has_more: bool
    is_stored: bool | None = Field(
        default=None,
        description='False if `requireLatest` prevented the uploads. Server 1.0 omits it.',
    )
    current_time: Timestamp | None = Field(
        default=None,
        description="The server's clock when it received the request. Server 1.0 omits it.",
    )


class HealthResponse(Schema):
    status: Literal['ok']


class ErrorDetail(Schema):
    code: ErrorCode
    message: str
    request_id: str
    field: str | None = Field(
        default=None,
        description='With `invalid_request`, the path of the invalid value: `changes.3.id`.',
        exclude_if=lambda field: field is None,
    )


class ErrorResponse(Schema):
    error: ErrorDetail
