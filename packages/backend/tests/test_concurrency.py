"""Each thread has its own app and connection pool, so only the database serializes them."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from tests.api import DeviceClient, create_change, get_change_ids

THREAD_COUNT = 6


def run_concurrently(task, arguments):
    barrier = Barrier(len(arguments))

    def run_task(index, argument):
        barrier.wait()
        return task(index, argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(run_task, range(len(arguments)), arguments))


@pytest.fixture
def create_clients(create_client):
    return lambda **overrides: [create_client(**overrides) for _ in range(THREAD_COUNT)]


@pytest.fixture
def devices(create_clients):
    return [DeviceClient(client) for client in create_clients()]


def test_every_writer_receives_every_record_exactly_once(devices):
    def upload_records(index, device):
        cursor, received_ids = 0, []
        for sequence in range(15):
            body = device.sync_records(cursor, [create_change(f'{index}-{sequence}')])
            cursor = body['serverTime']
            received_ids += get_change_ids(body)
        return cursor, received_ids

    results = run_concurrently(upload_records, devices)
    for device, (cursor, received_ids) in zip(devices, results, strict=True):
        all_ids = received_ids + get_change_ids(device.sync_records(cursor))
        assert (len(all_ids), len(set(all_ids))) == (90, 90)


def test_latest_edit_wins_each_contested_record(devices):
    def edit_records(index, device):
        for sequence in range(10):
            device.sync_records(changes=[create_change(str(sequence), updated_at=index)])

    run_concurrently(edit_records, devices)
    assert [change['updatedAt'] for change in devices[0].sync_records()['changes']] == [5] * 10


def test_one_of_several_uploads_at_the_last_revision_is_stored(devices):
    def upload_record(index, device):
        return device.sync_records(0, [create_change(str(index))], requireLatest=True)['isStored']

    assert run_concurrently(upload_record, devices).count(True) == 1
    assert len(devices[0].sync_records()['changes']) == 1


def test_concurrent_creates_with_one_token_share_a_group(create_clients):
    devices = run_concurrently(lambda _, client: DeviceClient(client), create_clients())
    assert len(devices[0].send_request('GET', '/v1/devices').json['devices']) == 6


def test_concurrent_registrations_respect_the_rate_limit(create_clients):
    clients = create_clients(max_registrations_per_hour=2)
    statuses = run_concurrently(lambda _, client: client.post('/v1/devices').status_code, clients)
    assert sorted(statuses) == [201, 201, 429, 429, 429, 429]


def test_concurrent_uploads_respect_the_quota(create_clients):
    devices = [DeviceClient(client) for client in create_clients(max_group_records=2)]
    statuses = run_concurrently(
        lambda index, device: device.post_sync(0, [create_change(str(index))]).status_code, devices
    )
    assert sorted(statuses) == [200, 200, 413, 413, 413, 413]


def test_group_deletion_during_uploads_causes_no_server_error(devices):
    def upload_or_delete(index, device):
        if index == 0:
            return {device.send_request('DELETE', '/v1/sync').status_code}
        return {device.post_sync(0, [create_change(updated_at=n)]).status_code for n in range(5)}

    assert set().union(*run_concurrently(upload_or_delete, devices)) - {200, 401} == {204}
