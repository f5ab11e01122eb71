"""A database restored from a backup that lacks later writes."""

import pytest

from paytide_server.models import Base
from tests.api import (
    JOIN_TOKEN,
    NOW,
    DeviceClient,
    create_change,
    create_changes,
    get_change_ids,
    get_error,
)


@pytest.fixture
def create_backup(engine):
    """Copy every table, and return the function that restores the copy."""
    tables = Base.metadata.sorted_tables

    def copy_tables():
        with engine.connect() as connection:
            rows = {table: connection.execute(table.select()).mappings().all() for table in tables}

        def restore_backup():
            with engine.begin() as connection:
                for table in reversed(tables):
                    connection.execute(table.delete())
                for table in filter(rows.get, tables):
                    connection.execute(table.insert(), rows[table])

        return restore_backup

    return copy_tables


def test_cursor_issued_after_the_backup_is_rejected(device, create_backup):
    restore_backup = create_backup()
    device.sync_records(changes=[create_change()])
    restore_backup()
    assert get_error(device.post_sync(NOW)) == (409, 'cursor_ahead')


def test_rejected_request_stores_nothing(device):
    device.post_sync(1, [create_change()])
    assert device.sync_records()['changes'] == []


def test_conflict_repeats_when_its_response_is_lost(device):
    assert [device.post_sync(NOW).status_code for _ in range(2)] == [409, 409]


def test_uploads_by_another_device_do_not_hide_the_restore(device, peer, create_backup, set_time):
    restore_backup = create_backup()
    device.sync_records(changes=[create_change('lost')])
    restore_backup()
    set_time(NOW + 60_000)
    peer.sync_records(changes=[create_change('later')])
    assert get_error(device.post_sync(NOW)) == (409, 'cursor_ahead')


def test_upload_from_zero_recovers_the_lost_records(device, peer, create_backup):
    peer.sync_records(changes=[create_change('kept')])
    restore_backup = create_backup()
    device.sync_records(changes=[create_change('lost')])
    restore_backup()
    device.sync_records(0, create_changes(['kept', 'lost']))
    assert get_change_ids(peer.sync_records(NOW)) == ['lost']


def test_require_latest_does_not_hide_the_restore(device, peer, create_backup):
    restore_backup = create_backup()
    device.sync_records(changes=[create_change('lost')])
    restore_backup()
    # With the clock unchanged, this upload gets the same revision as the lost one.
    peer.sync_records(changes=[create_change('later')])
    response = device.post_sync(NOW, [create_change()], requireLatest=True)
    assert get_error(response) == (409, 'cursor_ahead')


def test_require_latest_upload_follows_a_download_from_zero(device, peer, create_backup):
    peer.sync_records(changes=[create_change('kept')])
    restore_backup = create_backup()
    device.sync_records(changes=[create_change('lost')])
    restore_backup()
    cursor = device.sync_records(0)['serverTime']
    device.sync_records(cursor, [create_change('lost')], requireLatest=True)
    assert get_change_ids(peer.sync_records(NOW)) == ['lost']


def test_earlier_cursor_is_accepted_after_a_lost_response(device):
    device.sync_records(changes=[create_change('a')])
    device.sync_records(NOW, [create_change('b')])
    assert get_change_ids(device.sync_records(NOW)) == ['b']


def test_rereading_an_early_page_keeps_later_cursors_valid(create_client):
    device = DeviceClient(create_client(max_page_rows=1))
    device.sync_records(changes=create_changes('ab'))
    device.sync_records(NOW)
    device.sync_records(0)
    assert device.post_sync(NOW + 1).status_code == 200


def test_device_missing_from_the_backup_must_join_again(client, device, create_backup):
    device.sync_records(changes=[create_change('kept')])
    restore_backup = create_backup()
    late_device = DeviceClient(client, registrationMode='join')
    restore_backup()
    rejoined_device = DeviceClient(client, registrationMode='join')
    assert get_error(late_device.post_sync()) == (401, 'unauthorized')
    assert get_change_ids(rejoined_device.sync_records()) == ['kept']


def test_group_missing_from_the_backup_must_be_created_again(client, create_backup):
    restore_backup = create_backup()
    device = DeviceClient(client)
    restore_backup()
    registration = {'joinToken': JOIN_TOKEN, 'registrationMode': 'join'}
    assert client.post('/v1/devices', json=registration).status_code == 401
    DeviceClient(client, registrationMode='create')
    assert client.post('/v1/devices', json=registration).status_code == 201
    assert device.post_sync().status_code == 401
