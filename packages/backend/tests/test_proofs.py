import pytest

from tests.api import (
    NOW,
    create_change,
    create_tombstone,
    get_change_ids,
)


def test_proof_reaches_another_device_unchanged(device, peer):
    device.sync_records(tombstones=[create_tombstone(proof='2."é💷\\')])
    assert peer.sync_records()['tombstones'] == [
        {'table': 'expenses', 'id': 'rent', 'deletedAt': 100, 'proof': '2."é💷\\'}
    ]


def test_tombstone_without_a_proof_has_no_proof_field(device):
    body = device.sync_records(tombstones=[create_tombstone()])
    assert body['tombstones'] == [{'table': 'expenses', 'id': 'rent', 'deletedAt': 100}]


def test_added_proof_reaches_a_device_that_has_the_tombstone(device, peer):
    peer.sync_records(tombstones=[create_tombstone()])
    device.sync_records(tombstones=[create_tombstone(proof='first')])
    assert peer.sync_records(NOW)['tombstones'] == [create_tombstone(proof='first')]


@pytest.mark.parametrize('fields', [{}, {'proof': 'second'}])
def test_stored_proof_wins_a_tie(device, fields):
    device.sync_records(tombstones=[create_tombstone(proof='first')])
    body = device.sync_records(NOW, tombstones=[create_tombstone(**fields)])
    assert (body['serverTime'], body['tombstones']) == (NOW, [create_tombstone(proof='first')])


@pytest.mark.parametrize('fields', [{}, {'proof': 'second'}])
def test_later_tombstone_replaces_the_proof(device, fields):
    device.sync_records(tombstones=[create_tombstone(proof='first')])
    tombstone = create_tombstone(deleted_at=101, **fields)
    assert device.sync_records(tombstones=[tombstone])['tombstones'] == [tombstone]


def test_proof_does_not_outrank_a_later_change(device):
    device.sync_records(changes=[create_change(updated_at=101)])
    body = device.sync_records(tombstones=[create_tombstone(deleted_at=100, proof='first')])
    assert (get_change_ids(body), body['tombstones']) == (['rent'], [])


def test_proof_of_512_characters_is_accepted(device):
    assert device.post_sync(tombstones=[create_tombstone(proof='x' * 512)]).status_code == 200


@pytest.mark.parametrize('proof', ['', pytest.param('x' * 513, id='long'), '\x00', '\ud800', 1])
def test_invalid_proof_names_its_row(device, proof):
    response = device.post_sync(tombstones=[create_tombstone('a'), create_tombstone(proof=proof)])
    assert (response.status_code, response.json['error']['field']) == (422, 'tombstones.1.proof')
