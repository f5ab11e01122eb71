import secrets

import jwt
import pytest

from paytide_server.models import Base
from tests.api import (
    JOIN_TOKEN,
    NOW,
    OTHER_JOIN_TOKEN,
    DeviceClient,
    create_change,
    create_tombstone,
    get_change_ids,
    get_error,
)

PROTECTED_ROUTES = [
    ('GET', '/v1/devices'),
    ('DELETE', '/v1/devices/current'),
    ('POST', '/v1/sync'),
    ('DELETE', '/v1/sync'),
]
EMPTY_SYNC = {'since': 0, 'changes': [], 'tombstones': []}


def list_devices(device):
    return device.send_request('GET', '/v1/devices').json['devices']


def test_registration_needs_no_body(client):
    assert client.post('/v1/devices').status_code == 201


def test_devices_without_a_join_token_have_separate_groups(client):
    DeviceClient(client, None).sync_records(changes=[create_change()])
    assert DeviceClient(client, None).sync_records()['changes'] == []


def test_create_with_a_known_token_joins_its_group(client, device):
    device.sync_records(changes=[create_change()])
    assert get_change_ids(DeviceClient(client).sync_records()) == ['rent']


def test_join_with_an_unknown_token_is_unauthorized(client):
    registration = {'joinToken': JOIN_TOKEN, 'registrationMode': 'join'}
    assert get_error(client.post('/v1/devices', json=registration)) == (401, 'unauthorized')


@pytest.mark.parametrize('registration', [{'registrationMode': 'join'}, {'joinToken': 'short'}])
def test_missing_or_short_join_token_is_invalid(client, registration):
    response = client.post('/v1/devices', json=registration)
    assert (response.status_code, response.json['error']['field']) == (422, 'joinToken')


def test_database_holds_no_token_key_or_address(device, engine):
    with engine.connect() as connection:
        dump = str(
            [connection.execute(table.select()).all() for table in Base.metadata.sorted_tables]
        )
    assert [value for value in (JOIN_TOKEN, device.sync_key, '127.0.0.1') if value in dump] == []


def test_devices_are_listed_in_registration_order_with_their_last_sync(client, set_time):
    device = DeviceClient(client, deviceName='Pixel')
    set_time(NOW + 1000)
    DeviceClient(client)
    device.sync_records()
    assert list_devices(device) == [
        {'name': 'Pixel', 'lastSyncAt': NOW + 1000},
        {'name': None, 'lastSyncAt': None},
    ]


def test_deleting_a_device_removes_only_the_caller(device, peer):
    assert device.send_request('DELETE', '/v1/devices/current').status_code == 204
    assert device.post_sync().status_code == 401
    assert len(list_devices(peer)) == 1


def test_records_outlive_the_last_device(client, device):
    device.sync_records(changes=[create_change()])
    device.send_request('DELETE', '/v1/devices/current')
    assert get_change_ids(DeviceClient(client, registrationMode='join').sync_records()) == ['rent']


def test_group_without_a_join_token_is_deleted_with_its_device(client, count_rows):
    device = DeviceClient(client, None)
    device.sync_records(changes=[create_change()])
    device.send_request('DELETE', '/v1/devices/current')
    assert count_rows() == [0, 0, 0]


def test_deleting_a_device_leaves_other_groups_without_a_join_token(client, device):
    other_device = DeviceClient(client, None)
    device.send_request('DELETE', '/v1/devices/current')
    assert other_device.post_sync().status_code == 200


def test_deleting_a_group_removes_its_rows(device, peer, count_rows):
    device.sync_records(changes=[create_change()])
    assert peer.send_request('DELETE', '/v1/sync').status_code == 204
    assert count_rows() == [0, 0, 0]


@pytest.mark.parametrize(('method', 'path'), PROTECTED_ROUTES)
def test_key_of_a_deleted_group_is_unauthorized(device, peer, method, path):
    peer.send_request('DELETE', '/v1/sync')
    assert get_error(device.send_request(method, path, json=EMPTY_SYNC)) == (401, 'unauthorized')


@pytest.mark.parametrize(('method', 'path'), PROTECTED_ROUTES)
def test_missing_key_is_unauthorized(client, method, path):
    assert get_error(client.open(path, method=method, json=EMPTY_SYNC)) == (401, 'unauthorized')


@pytest.mark.parametrize('header', ['Bearer', 'Bearer a.b.c', 'Bearer a b', 'Basic abc', ','])
def test_malformed_key_is_unauthorized(client, header):
    response = client.get('/v1/devices', headers={'Authorization': header})
    assert get_error(response) == (401, 'unauthorized')


@pytest.mark.parametrize('algorithm', ['HS256', 'none'])
def test_key_without_the_server_signature_is_unauthorized(device, algorithm):
    claims = jwt.decode(device.sync_key, options={'verify_signature': False})
    secret = secrets.token_hex(32) if algorithm == 'HS256' else None
    device.sync_key = jwt.encode(claims, secret, algorithm)
    assert get_error(device.post_sync()) == (401, 'unauthorized')


def test_key_has_no_expiry(device):
    assert 'exp' not in jwt.decode(device.sync_key, options={'verify_signature': False})


class TestGroupIsolation:
    @pytest.fixture
    def other_device(self, client, device):
        device.sync_records(changes=[create_change()])
        return DeviceClient(client, OTHER_JOIN_TOKEN, deviceName='Other')

    def test_records_are_not_readable(self, other_device):
        assert other_device.sync_records()['changes'] == []

    def test_earlier_upload_does_not_reveal_a_winner(self, other_device):
        change = create_change(updated_at=1, ciphertext='other')
        assert other_device.sync_records(changes=[change])['changes'] == [change]

    def test_records_are_not_writable(self, device, other_device):
        other_device.sync_records(tombstones=[create_tombstone(deleted_at=999)])
        assert device.sync_records()['changes'] == [create_change()]

    def test_devices_are_not_listed(self, other_device):
        assert list_devices(other_device) == [{'name': 'Other', 'lastSyncAt': None}]

    def test_group_deletion_leaves_other_groups(self, device, other_device):
        other_device.send_request('DELETE', '/v1/sync')
        assert device.sync_records()['changes'] == [create_change()]
