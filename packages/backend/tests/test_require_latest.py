from tests.api import (
    NOW,
    DeviceClient,
    create_change,
    create_changes,
    create_tombstone,
    get_change_ids,
)


def test_first_upload_to_an_empty_group_is_stored(device):
    body = device.sync_records(0, [create_change()], requireLatest=True)
    assert (body['isStored'], get_change_ids(body)) == (True, ['rent'])


def test_upload_behind_the_last_revision_only_downloads(device, peer):
    device.sync_records(changes=[create_change('a')])
    body = peer.sync_records(0, [create_change('b')], [create_tombstone('a')], requireLatest=True)
    assert (body['isStored'], get_change_ids(body), body['tombstones']) == (False, ['a'], [])


def test_upload_is_stored_after_the_download(device, peer):
    device.sync_records(changes=[create_change('a')])
    peer.sync_records(0, [create_change('b')], requireLatest=True)
    body = peer.sync_records(NOW, [create_change('b')], requireLatest=True)
    assert (body['isStored'], get_change_ids(body)) == (True, ['b'])


def test_upload_without_the_option_is_stored_from_any_revision(device, peer):
    device.sync_records(changes=[create_change('a')])
    body = peer.sync_records(0, [create_change('b')])
    assert (body['isStored'], get_change_ids(body)) == (True, ['a', 'b'])


def test_upload_at_the_last_revision_can_still_lose(device):
    device.sync_records(changes=[create_change(updated_at=100)])
    body = device.sync_records(NOW, [create_change(updated_at=99)], requireLatest=True)
    assert (body['isStored'], body['changes']) == (True, [create_change(updated_at=100)])


def test_retry_after_a_lost_response_downloads_the_stored_upload(device):
    device.sync_records(0, [create_change()], requireLatest=True)
    body = device.sync_records(0, [create_change()], requireLatest=True)
    assert (body['isStored'], body['serverTime'], body['changes']) == (
        False,
        NOW,
        [create_change()],
    )


def test_upload_is_stored_only_after_the_last_page(create_client):
    device = DeviceClient(create_client(max_page_rows=1))
    bodies = [
        device.sync_records(0, create_changes('ab'), requireLatest=True),
        device.sync_records(NOW, [create_change('c')], requireLatest=True),
        device.sync_records(NOW + 1, [create_change('c')], requireLatest=True),
    ]
    assert [(body['isStored'], body['hasMore'], get_change_ids(body)) for body in bodies] == [
        (True, True, ['a']),
        (False, False, ['b']),
        (True, False, ['c']),
    ]


def test_upload_behind_the_last_revision_downloads_from_a_full_group(create_client):
    device = DeviceClient(create_client(max_group_records=1))
    device.sync_records(changes=[create_change('a')])
    assert get_change_ids(device.sync_records(0, [create_change('b')], requireLatest=True)) == ['a']
