"""Test clients and request builders."""

import json

from flask.testing import FlaskClient
from jsonschema import Draft202012Validator

from paytide_server.openapi import OPENAPI_PATH

NOW = 1_800_000_000_000
JOIN_TOKEN = 'join-token-of-group-one'
OTHER_JOIN_TOKEN = 'join-token-of-group-two'
OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding='utf-8'))


class ValidatingClient(FlaskClient):
    """Validates the status, headers and body of every response against openapi.json."""

    def open(self, *args, **kwargs):
        response = super().open(*args, **kwargs)
        path_item = OPENAPI_DOCUMENT['paths'].get(response.request.path, {})
        operation = path_item.get(response.request.method.lower())
        if operation:
            _validate_response(response, operation['responses'][str(response.status_code)])
        return response


def _validate_response(response, description):
    for header_name in description['headers']:
        assert header_name in response.headers
    if 'content' in description:
        schema = description['content'][response.mimetype]['schema']
        validator = Draft202012Validator({**schema, 'components': OPENAPI_DOCUMENT['components']})
        validator.validate(response.json)
    else:
        assert response.data == b''


class DeviceClient:
    """A device registered through the API, which sends its sync key with each request."""

    def __init__(self, client, join_token=JOIN_TOKEN, **registration):
        response = client.post('/v1/devices', json={'joinToken': join_token, **registration})
        assert response.status_code == 201
        self.client = client
        self.sync_key = response.json['syncKey']

    def send_request(self, method, path, **options):
        headers = {'Authorization': f'Bearer {self.sync_key}'}
        return self.client.open(path, method=method, headers=headers, **options)

    def post_sync(self, since=0, changes=(), tombstones=(), **fields):
        body = {'since': since, 'changes': changes, 'tombstones': tombstones, **fields}
        return self.send_request('POST', '/v1/sync', json=body)

    def sync_records(self, since=0, changes=(), tombstones=(), **fields):
        """Return the body of a sync that must succeed."""
        response = self.post_sync(since, changes, tombstones, **fields)
        assert response.status_code == 200, response.json
        return response.json


def create_change(record_id='rent', updated_at=100, ciphertext='first', table='expenses'):
    data = {'ciphertext': ciphertext}
    return {'table': table, 'id': record_id, 'updatedAt': updated_at, 'data': data}


def create_changes(record_ids, **options):
    return [create_change(record_id, **options) for record_id in record_ids]


def create_tombstone(record_id='rent', deleted_at=100, **fields):
    return {'table': 'expenses', 'id': record_id, 'deletedAt': deleted_at, **fields}


def get_change_ids(body):
    return [change['id'] for change in body['changes']]


def get_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json['error']['code']
