import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.api import DeviceClient, create_change, create_tombstone, get_error

special_characters = st.sampled_from(['\x00', '\ud800', '\udfff', '"', '\\', '💷'])
texts = st.lists(st.characters() | special_characters, max_size=20).map(''.join)
integers = st.integers() | st.sampled_from([2**53 - 1, 2**53, 2**63, -(2**63) - 1, 10**4000])
json_values = st.recursive(
    st.none() | st.booleans() | integers | st.floats() | texts,
    lambda children: st.lists(children, max_size=3) | st.dictionaries(texts, children, max_size=3),
    max_leaves=6,
)


@st.composite
def mutate_object(draw, valid_object):
    """Return `valid_object`, possibly with one value replaced or one key added."""
    keys = st.sampled_from(list(valid_object)) | texts
    return {**valid_object, **draw(st.dictionaries(keys, texts | json_values, max_size=1))}


@st.composite
def create_sync_bodies(draw):
    # Two ids and three timestamps make duplicates and ties frequent.
    record_id, timestamp = draw(st.sampled_from('ab')), draw(st.integers(0, 2))
    change = create_change(record_id, timestamp, draw(json_values))
    return {
        'since': 0,
        'changes': draw(st.lists(mutate_object(change), max_size=3)),
        'tombstones': draw(st.lists(mutate_object(create_tombstone(record_id, 1)), max_size=2)),
    }


@pytest.fixture
def unlimited_client(create_client):
    return create_client(max_registrations_per_hour=1_000_000)


def post_raw_data(device, data):
    """Upload one change whose `data` is the given JSON text."""
    body = json.dumps({'since': 0, 'changes': [{**create_change(), 'data': '?'}], 'tombstones': []})
    return device.send_request('POST', '/v1/sync', data=body.replace('"?"', data))


@pytest.mark.parametrize(
    ('key', 'value'),
    [
        ('id', ''),
        ('id', 'x' * 201),
        ('id', 'a\x00'),
        ('id', '\ud800'),
        ('id', 7),
        ('table', 'x' * 65),
        ('table', '\x00'),
        ('updatedAt', -1),
        ('updatedAt', 2**53),
        ('updatedAt', 1.5),
        ('updatedAt', '1'),
        ('updatedAt', True),
        ('updatedAt', float('nan')),
        ('data', None),
        ('data', []),
        ('data', {'value': float('inf')}),
        ('data', {'value': '\ud800'}),
    ],
)
def test_invalid_change_names_its_field(device, key, value):
    response = device.post_sync(0, [create_change('valid'), {**create_change(), key: value}])
    assert (response.status_code, response.json['error']['field']) == (422, f'changes.1.{key}')


def test_invalid_tombstone_names_its_field(device):
    response = device.post_sync(tombstones=[create_tombstone(deleted_at=None)])
    assert response.json['error']['field'] == 'tombstones.0.deletedAt'


def test_invalid_request_stores_none_of_its_rows(device):
    device.post_sync(0, [create_change('valid'), create_change('')])
    assert device.sync_records()['changes'] == []


def test_longest_id_and_table_are_stored(device):
    record_id = ''.join(chr(0x20000 + index * 97) for index in range(200))
    change = create_change(record_id, 2**53 - 1, table=record_id[:64])
    assert device.sync_records(changes=[change])['changes'] == [change]


@pytest.mark.parametrize('body', [b'', b'{', b'[]', b'null', b'\xff\xfe\xfd', b'\x00'])
def test_body_that_is_not_a_sync_object_is_invalid(device, body):
    response = device.send_request('POST', '/v1/sync', data=body)
    assert get_error(response) == (422, 'invalid_request')


@pytest.mark.parametrize(('depth', 'expected'), [(32, 200), (33, 422), (900, 422), (100_000, 422)])
def test_data_nesting_is_limited_to_32_levels(device, depth, expected):
    assert post_raw_data(device, '{"a":' * depth + '1' + '}' * depth).status_code == expected


@pytest.mark.parametrize('number', ['NaN', '-Infinity', '1e999', '9' * 5000], ids=lambda n: n[:9])
def test_unrepresentable_number_is_invalid(device, number):
    assert get_error(post_raw_data(device, f'{{"a":{number}}}')) == (422, 'invalid_request')


@given(body=create_sync_bodies())
def test_malformed_rows_never_cause_a_server_error(device, body):
    assert device.send_request('POST', '/v1/sync', data=json.dumps(body)).status_code in (200, 422)


@given(body=mutate_object({'since': 0, 'changes': [], 'tombstones': []}) | json_values)
def test_malformed_sync_body_never_causes_a_server_error(device, body):
    response = device.send_request('POST', '/v1/sync', data=json.dumps(body))
    assert response.status_code in (200, 409, 422)


@given(body=st.binary())
def test_arbitrary_bytes_are_invalid(device, body):
    assert device.send_request('POST', '/v1/sync', data=body).status_code == 422


@given(data=st.dictionaries(texts, json_values, max_size=3))
def test_data_is_either_rejected_or_returned_unchanged(unlimited_client, data):
    response = post_raw_data(DeviceClient(unlimited_client, None), json.dumps(data))
    # Parsing joins adjacent high and low surrogates into one character.
    expected = json.loads(json.dumps(data))
    assert response.status_code == 422 or response.json['changes'][0]['data'] == expected


@given(
    body=mutate_object({'deviceName': 'Pixel', 'joinToken': 'x' * 32, 'registrationMode': 'create'})
    | st.builds(lambda text: {'joinToken': 'x' * 16 + text}, texts)
    | json_values
)
def test_malformed_registration_never_causes_a_server_error(unlimited_client, body):
    response = unlimited_client.post('/v1/devices', data=json.dumps(body))
    assert response.status_code in (201, 401, 422)


@given(key=st.text(st.characters(min_codepoint=32, max_codepoint=255)))
def test_arbitrary_key_is_unauthorized(client, key):
    assert client.get('/v1/devices', headers={'Authorization': f'Bearer {key}'}).status_code == 401
