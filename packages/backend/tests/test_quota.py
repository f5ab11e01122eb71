import pytest

from tests.api import (
    DeviceClient,
    create_change,
    create_changes,
    create_tombstone,
    get_change_ids,
    get_error,
)


def test_upload_over_the_record_quota_stores_nothing(create_client):
    device = DeviceClient(create_client(max_group_records=2))
    device.sync_records(changes=[create_change('a')])
    assert get_error(device.post_sync(0, create_changes('bc'))) == (413, 'quota_exceeded')
    assert get_change_ids(device.sync_records()) == ['a']


def test_group_at_the_record_quota_can_edit_and_delete(create_client):
    device = DeviceClient(create_client(max_group_records=2))
    device.sync_records(changes=create_changes('ab'))
    response = device.post_sync(0, [create_change('a', 101)], [create_tombstone('b')])
    assert response.status_code == 200


def test_deletion_frees_byte_quota(create_client):
    device = DeviceClient(create_client(max_group_bytes=1500))
    first_change, second_change = create_changes('ab', ciphertext='x' * 1000)
    device.sync_records(changes=[first_change])
    assert get_error(device.post_sync(0, [second_change])) == (413, 'quota_exceeded')
    device.sync_records(tombstones=[create_tombstone('a')])
    assert device.post_sync(0, [second_change]).status_code == 200


def test_group_over_a_lowered_quota_can_delete(device, create_client):
    device.sync_records(changes=create_changes('ab'))
    device.client = create_client(max_group_records=1, max_group_bytes=1)
    assert device.post_sync(tombstones=[create_tombstone('a')]).status_code == 200


def test_deletion_frees_record_quota(create_client):
    device = DeviceClient(create_client(max_group_records=2))
    device.sync_records(changes=create_changes('ab'))
    device.sync_records(tombstones=[create_tombstone('a', proof='proof')])
    assert get_change_ids(device.sync_records(changes=[create_change('c')])) == ['b', 'c']


def test_change_over_a_tombstone_uses_record_quota(create_client):
    device = DeviceClient(create_client(max_group_records=1))
    device.sync_records(changes=[create_change('a')], tombstones=[create_tombstone('b')])
    assert get_error(device.post_sync(0, [create_change('b', 101)])) == (413, 'quota_exceeded')


@pytest.mark.parametrize(('proof_length', 'expected'), [(128, 200), (129, 413)])
def test_proof_uses_byte_quota(create_client, proof_length, expected):
    device = DeviceClient(create_client(max_group_bytes=300))
    device.sync_records(tombstones=[create_tombstone('a', proof='x' * proof_length)])
    assert device.post_sync(0, [create_change('b')]).status_code == expected


class TestFullGroup:
    @pytest.fixture
    def device(self, create_client):
        device = DeviceClient(create_client(max_group_records=1, max_group_bytes=172))
        device.sync_records(changes=[create_change('a')], tombstones=[create_tombstone('b')])
        return device

    def test_download_succeeds(self, device):
        assert get_change_ids(device.sync_records()) == ['a']

    @pytest.mark.parametrize('record_id', ['a', 'b', 'c'], ids=['record', 'tombstone', 'unknown'])
    def test_tombstone_that_adds_bytes_is_stored(self, device, record_id):
        tombstone = create_tombstone(record_id, proof='x' * 64)
        assert tombstone in device.sync_records(tombstones=[tombstone])['tombstones']

    @pytest.mark.parametrize(('proof_length', 'expected'), [(172, 200), (173, 413)])
    def test_tombstones_stop_at_twice_the_byte_quota(self, device, proof_length, expected):
        tombstone = create_tombstone('b', proof='x' * proof_length)
        assert device.post_sync(tombstones=[tombstone]).status_code == expected

    def test_change_beside_a_tombstone_has_the_ordinary_quota(self, device):
        response = device.post_sync(0, [create_change('a', 101)], [create_tombstone('c')])
        assert get_error(response) == (413, 'quota_exceeded')
