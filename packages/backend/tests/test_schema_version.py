import pytest

from tests.api import (
    DeviceClient,
    create_change,
    create_tombstone,
    get_change_ids,
    get_error,
)


@pytest.fixture
def device(device):
    device.sync_records(changes=[create_change()], schemaVersion=2)
    return device


@pytest.mark.parametrize(
    'fields',
    [
        {'changes': [create_change(updated_at=101)]},
        {'changes': [create_change(updated_at=101)], 'schemaVersion': 1},
        {'changes': [create_change(updated_at=101)], 'requireLatest': True},
        {'tombstones': [create_tombstone()]},
    ],
)
def test_upload_with_a_lower_version_stores_nothing(peer, fields):
    assert get_error(peer.post_sync(**fields)) == (426, 'newer_schema')
    assert peer.sync_records()['changes'] == [create_change()]


def test_download_with_a_lower_version_succeeds(peer):
    assert get_change_ids(peer.sync_records(schemaVersion=1)) == ['rent']


@pytest.mark.parametrize(
    ('fields', 'expected'),
    [
        pytest.param({'changes': [create_change('gym')]}, 426, id='change'),
        pytest.param({'tombstones': [create_tombstone()]}, 426, id='tombstone'),
        pytest.param({}, 200, id='download'),
        pytest.param({'changes': [create_change(updated_at=99)]}, 200, id='losing-upload'),
        pytest.param({'changes': [create_change('gym')], 'requireLatest': True}, 200, id='stale'),
    ],
)
def test_version_rises_only_when_a_row_is_stored(device, peer, fields, expected):
    peer.sync_records(schemaVersion=3, **fields)
    assert device.post_sync(0, [create_change('pay')], schemaVersion=2).status_code == expected


def test_version_is_per_group(client, device):
    assert DeviceClient(client, None).post_sync(0, [create_change()]).status_code == 200


@pytest.mark.parametrize('version', [0, 2**53, 1.5, '2', True, None])
def test_invalid_version_is_named(device, version):
    response = device.post_sync(schemaVersion=version)
    assert (response.status_code, response.json['error']['field']) == (422, 'schemaVersion')
