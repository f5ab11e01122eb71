import pytest

from tests.api import NOW, create_change, create_changes, create_tombstone, get_change_ids


def test_first_sync_of_an_empty_group_returns_cursor_zero(device):
    body = device.sync_records()
    assert (body['serverTime'], body['changes'], body['hasMore']) == (0, [], False)


def test_change_reaches_another_device(device, peer):
    device.sync_records(changes=[create_change()])
    assert peer.sync_records() == {
        'serverTime': NOW,
        'changes': [
            {'table': 'expenses', 'id': 'rent', 'updatedAt': 100, 'data': {'ciphertext': 'first'}}
        ],
        'tombstones': [],
        'hasMore': False,
        'isStored': True,
        'currentTime': NOW,
    }


def test_sync_with_nothing_new_keeps_the_cursor(device):
    device.sync_records(changes=[create_change()])
    body = device.sync_records(NOW)
    assert (body['serverTime'], body['changes'], body['hasMore']) == (NOW, [], False)


def test_current_time_advances_while_the_revision_does_not(device, set_time):
    device.sync_records(changes=[create_change()])
    set_time(NOW + 60_000)
    body = device.sync_records(NOW)
    assert (body['serverTime'], body['currentTime']) == (NOW, NOW + 60_000)


@pytest.mark.parametrize(('updated_at', 'expected'), [(99, 'first'), (100, 'first'), (101, 'next')])
def test_change_replaces_a_change_only_when_later(device, peer, updated_at, expected):
    device.sync_records(changes=[create_change(updated_at=100)])
    peer.sync_records(changes=[create_change(updated_at=updated_at, ciphertext='next')])
    assert device.sync_records()['changes'][0]['data'] == {'ciphertext': expected}


@pytest.mark.parametrize(('deleted_at', 'expected'), [(99, (1, 0)), (100, (0, 1)), (101, (0, 1))])
def test_tombstone_replaces_a_change_unless_earlier(device, deleted_at, expected):
    device.sync_records(changes=[create_change(updated_at=100)])
    body = device.sync_records(tombstones=[create_tombstone(deleted_at=deleted_at)])
    assert (len(body['changes']), len(body['tombstones'])) == expected


@pytest.mark.parametrize(('updated_at', 'expected'), [(99, (0, 1)), (100, (0, 1)), (101, (1, 0))])
def test_change_replaces_a_tombstone_only_when_later(device, updated_at, expected):
    device.sync_records(tombstones=[create_tombstone(deleted_at=100)])
    body = device.sync_records(changes=[create_change(updated_at=updated_at)])
    assert (len(body['changes']), len(body['tombstones'])) == expected


@pytest.mark.parametrize(('deleted_at', 'expected'), [(99, 100), (101, 101)])
def test_later_tombstone_is_kept(device, deleted_at, expected):
    device.sync_records(tombstones=[create_tombstone(deleted_at=100)])
    body = device.sync_records(tombstones=[create_tombstone(deleted_at=deleted_at)])
    assert body['tombstones'] == [create_tombstone(deleted_at=expected)]


@pytest.mark.parametrize('updated_at', [99, 100])
def test_losing_upload_receives_a_winner_older_than_since(device, updated_at):
    device.sync_records(changes=[create_change(updated_at=100)])
    body = device.sync_records(NOW, [create_change(updated_at=updated_at, ciphertext='next')])
    assert (body['serverTime'], body['changes']) == (NOW, [create_change(updated_at=100)])


def test_losing_upload_receives_a_winning_tombstone(device):
    device.sync_records(tombstones=[create_tombstone(deleted_at=100)])
    body = device.sync_records(NOW, [create_change(updated_at=99)])
    assert body['tombstones'] == [create_tombstone(deleted_at=100)]


def test_old_edit_uploaded_late_reaches_a_device_that_already_synced(device, peer, set_time):
    peer.sync_records(changes=[create_change('salary', updated_at=NOW)])
    set_time(NOW + 5000)
    device.sync_records(changes=[create_change('rent', updated_at=NOW - 5000)])
    assert get_change_ids(peer.sync_records(NOW)) == ['rent']


def test_revision_increases_when_the_server_clock_goes_back(device, set_time):
    device.sync_records(changes=create_changes('ab'))
    set_time(NOW - 60_000)
    body = device.sync_records(NOW + 1, [create_change('c')])
    assert (body['serverTime'], get_change_ids(body)) == (NOW + 2, ['c'])


def test_retry_after_a_lost_response_returns_the_same_body(device):
    upload = {'changes': create_changes('ab'), 'tombstones': [create_tombstone('c')]}
    lost_body = device.sync_records(**upload)
    assert device.sync_records(**upload) == lost_body


def test_duplicates_in_one_request_follow_the_merge_rules(device):
    body = device.sync_records(
        changes=[create_change(updated_at=time) for time in (1, 3, 2)] + [create_change('gym', 5)],
        tombstones=[create_tombstone('rent', 2), create_tombstone('gym', 5)],
    )
    assert body['changes'] == [create_change(updated_at=3)]
    assert body['tombstones'] == [create_tombstone('gym', 5)]


def test_same_id_in_two_tables_is_two_records(device):
    device.sync_records(changes=[create_change(table='expenses', updated_at=200)])
    body = device.sync_records(changes=[create_change(table='addedByNewerApp', updated_at=100)])
    assert [change['table'] for change in body['changes']] == ['expenses', 'addedByNewerApp']


def test_ids_and_data_are_opaque(device):
    data = {'text': 'nul \x00 é 💷', 'nested': [None, True, 1.5, {'integer': 10**30}]}
    change = {**create_change("x'; DROP TABLE records; -- :2027-01-10"), 'data': data}
    assert device.sync_records(changes=[change])['changes'] == [change]


def test_empty_data_is_not_a_tombstone(device):
    change = {**create_change(), 'data': {}}
    assert device.sync_records(changes=[change])['changes'] == [change]
