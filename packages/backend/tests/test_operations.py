"""Health, error envelopes, logs, migrations and the OpenAPI document."""

import json

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from paytide_server.models import Base
from paytide_server.openapi import OPENAPI_PATH, render_openapi
from paytide_server.services import records
from tests.api import JOIN_TOKEN, OPENAPI_DOCUMENT, DeviceClient, create_change, get_error


@pytest.fixture
def failing_page_query(monkeypatch):
    def raise_error(*_):
        raise RuntimeError('private-value')

    monkeypatch.setattr(records, 'load_page', raise_error)


def test_health_is_ok_when_the_database_answers(client):
    assert client.get('/health').json == {'status': 'ok'}


def test_health_reports_an_unavailable_database(create_client, tmp_path):
    client = create_client(database_url=f'sqlite:///{tmp_path}/missing/sync.sqlite3')
    assert get_error(client.get('/health')) == (503, 'database_unavailable')


def test_error_envelope_repeats_the_request_id_header(client):
    response = client.get('/missing')
    request_id = response.headers['X-Request-ID']
    expected = {'error': {'code': 'not_found', 'message': 'Not Found', 'requestId': request_id}}
    assert (response.status_code, response.json) == (404, expected)


def test_unsupported_method_lists_the_allowed_methods(client):
    response = client.put('/v1/sync')
    assert get_error(response) == (405, 'method_not_allowed')
    assert set(response.allow) == {'DELETE', 'OPTIONS', 'POST'}


def test_unexpected_error_rolls_back_the_upload(device, engine, failing_page_query):
    assert get_error(device.post_sync(0, [create_change()])) == (500, 'internal_error')
    with engine.connect() as connection:
        assert connection.execute(Base.metadata.tables['records'].select()).all() == []


def test_unexpected_error_is_logged_without_its_message(capsys, create_client, failing_page_query):
    response = DeviceClient(create_client()).post_sync(0, [create_change()])
    log_output = capsys.readouterr().err
    assert '"exception": "RuntimeError"' in log_output
    assert 'private-value' not in log_output + response.text


def test_request_is_logged_as_one_json_line(capsys, create_client):
    response = create_client().get('/v1/devices')
    entry = json.loads(capsys.readouterr().err)
    del entry['time'], entry['durationMs']
    assert entry == {
        'level': 'INFO',
        'event': 'request',
        'requestId': response.headers['X-Request-ID'],
        'method': 'GET',
        'route': '/v1/devices',
        'status': 401,
        'errorCode': 'unauthorized',
    }


def test_logs_hold_no_key_or_payload(capsys, create_client):
    device = DeviceClient(create_client(log_level='DEBUG'), deviceName='private-name')
    device.post_sync(0, [create_change('private-id', ciphertext='private-data')])
    device.post_sync(0, [create_change(updated_at='private-value')])
    device.send_request('GET', '/private-path?private-query')
    log_output = capsys.readouterr().err
    assert len(log_output.splitlines()) == 4
    assert [text for text in ('private', JOIN_TOKEN, device.sync_key) if text in log_output] == []


def test_models_and_migrations_agree(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding='utf-8') == render_openapi(), (
        'openapi.json is stale; run `python -m paytide_server.openapi`'
    )


def test_openapi_describes_every_route(client):
    routes = {
        (rule.rule, method.lower())
        for rule in client.application.url_map.iter_rules()
        for method in rule.methods - {'HEAD', 'OPTIONS'}
    }
    paths = OPENAPI_DOCUMENT['paths']
    assert {(path, method) for path in paths for method in paths[path]} == routes
