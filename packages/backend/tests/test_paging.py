from tests.api import (
    NOW,
    DeviceClient,
    create_change,
    create_changes,
    create_tombstone,
    get_change_ids,
    get_error,
)


def download_pages(device, since=0):
    body = device.sync_records(since)
    next_pages = download_pages(device, body['serverTime']) if body['hasMore'] else []
    return [get_change_ids(body), *next_pages]


def test_pages_are_limited_by_rows(create_client):
    device = DeviceClient(create_client(max_page_rows=2))
    device.sync_records(changes=create_changes('abcde'))
    assert download_pages(device) == [['a', 'b'], ['c', 'd'], ['e']]


def test_full_last_page_has_no_more(create_client):
    device = DeviceClient(create_client(max_page_rows=2))
    device.sync_records(changes=create_changes('abcd'))
    assert download_pages(device) == [['a', 'b'], ['c', 'd']]


def test_pages_are_limited_by_utf8_bytes(create_client):
    device = DeviceClient(create_client(max_page_bytes=2500))
    device.sync_records(changes=create_changes('abcde', ciphertext='é' * 500))
    assert download_pages(device) == [['a', 'b'], ['c', 'd'], ['e']]


def test_row_larger_than_a_page_is_returned_alone(create_client):
    device = DeviceClient(create_client(max_page_bytes=10))
    device.sync_records(changes=create_changes('ab'))
    assert download_pages(device) == [['a'], ['b']]


def test_tombstones_count_towards_the_page(create_client):
    device = DeviceClient(create_client(max_page_rows=1))
    body = device.sync_records(changes=[create_change('a')], tombstones=[create_tombstone('b')])
    assert (body['tombstones'], body['hasMore']) == ([], True)


def test_winner_is_added_to_a_full_page_without_advancing_the_cursor(create_client):
    device = DeviceClient(create_client(max_page_rows=2))
    device.sync_records(changes=create_changes('abcd'))
    body = device.sync_records(changes=[create_change('d', updated_at=1)])
    assert (get_change_ids(body), body['serverTime']) == (['a', 'b', 'd'], NOW + 1)


def test_record_edited_between_pages_is_returned_again(create_client):
    device = DeviceClient(create_client(max_page_rows=2))
    cursor = device.sync_records(changes=create_changes('abc'))['serverTime']
    device.sync_records(changes=[create_change('a', updated_at=101)])
    assert download_pages(device, cursor) == [['c', 'a']]


def test_default_page_has_1000_rows(device):
    device.sync_records(changes=create_changes(map(str, range(1000))))
    device.sync_records(changes=[create_change('last')])
    assert [len(page) for page in download_pages(device)] == [1000, 1]


def test_default_page_has_256_kibibytes(device):
    # Each row counts as 32 KiB.
    device.sync_records(changes=create_changes('abcdefghi', ciphertext='x' * 32_676))
    assert [len(page) for page in download_pages(device)] == [8, 1]


def test_proofs_count_towards_the_page(create_client):
    device = DeviceClient(create_client(max_page_bytes=1000))
    body = device.sync_records(tombstones=[create_tombstone(key, proof='x' * 500) for key in 'ab'])
    assert (len(body['tombstones']), body['hasMore']) == (1, True)


def test_winners_reduce_the_page(create_client):
    device = DeviceClient(create_client(max_page_bytes=3500))
    device.sync_records(changes=create_changes('abcde', ciphertext='x' * 1000))
    body = device.sync_records(changes=create_changes('e', updated_at=1))
    assert (get_change_ids(body), body['serverTime']) == (['a', 'b', 'e'], NOW + 1)


def test_winners_beyond_a_page_reject_the_whole_request(create_client):
    device = DeviceClient(create_client(max_page_bytes=2500))
    device.sync_records(changes=create_changes('abc', ciphertext='x' * 1000))
    response = device.post_sync(0, create_changes('abcd', updated_at=1))
    assert get_error(response) == (413, 'payload_too_large')
    assert download_pages(device) == [['a', 'b'], ['c']]


def test_one_winner_larger_than_a_page_is_returned_and_the_cursor_advances(create_client):
    device = DeviceClient(create_client(max_page_bytes=10))
    device.sync_records(changes=create_changes('abc'))
    body = device.sync_records(changes=[create_change('c', updated_at=1)])
    assert (get_change_ids(body), body['serverTime']) == (['a', 'c'], NOW)
