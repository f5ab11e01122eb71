import pytest

from tests.api import (
    NOW,
    create_change,
    create_changes,
    create_tombstone,
    get_error,
)


def register_from(client, address='192.0.2.1', forwarded_for=None, **registration):
    return client.post(
        '/v1/devices',
        json=registration,
        environ_base={'REMOTE_ADDR': address},
        headers={'X-Forwarded-For': forwarded_for} if forwarded_for else {},
    )


def test_request_over_1000_rows_is_too_large(device):
    response = device.post_sync(0, create_changes(map(str, range(1000))), [create_tombstone()])
    assert get_error(response) == (413, 'payload_too_large')


def test_request_over_5_megabytes_is_too_large(device):
    response = device.post_sync(0, create_changes(map(str, range(180)), ciphertext='x' * 30_000))
    assert get_error(response) == (413, 'payload_too_large')


def test_chunked_request_over_the_byte_limit_is_too_large(create_client):
    response = create_client(max_request_bytes=10).post(
        '/v1/devices',
        json={'deviceName': 'Pixel'},
        headers={'Transfer-Encoding': 'chunked'},
        environ_overrides={'wsgi.input_terminated': True},
    )
    assert get_error(response) == (413, 'payload_too_large')


def test_data_of_256_kilobytes_is_accepted(device):
    assert device.post_sync(0, [create_change(ciphertext='x' * 262_127)]).status_code == 200


def test_data_over_256_kilobytes_names_its_row(device):
    response = device.post_sync(0, [create_change('a'), create_change(ciphertext='x' * 262_128)])
    assert (response.status_code, response.json['error']['field']) == (422, 'changes.1.data')


def test_61st_registration_in_an_hour_is_rate_limited(client, set_time):
    assert {register_from(client).status_code for _ in range(60)} == {201}
    set_time(NOW + 600_000)
    response = register_from(client)
    assert (get_error(response), response.headers['Retry-After']) == ((429, 'rate_limited'), '3000')


@pytest.mark.parametrize(('elapsed_time', 'expected'), [(3_599_999, 429), (3_600_000, 201)])
def test_rate_limit_resets_after_an_hour(create_client, set_time, elapsed_time, expected):
    client = create_client(max_registrations_per_hour=1)
    register_from(client)
    set_time(NOW + elapsed_time)
    assert register_from(client).status_code == expected


def test_failed_join_counts_towards_the_rate_limit(create_client):
    client = create_client(max_registrations_per_hour=1)
    register_from(client, joinToken='x' * 32, registrationMode='join')
    assert register_from(client).status_code == 429


def test_rate_limit_is_shared_between_hosts(create_client):
    register_from(create_client(max_registrations_per_hour=1))
    assert register_from(create_client(max_registrations_per_hour=1)).status_code == 429


@pytest.mark.parametrize(
    ('first_address', 'second_address', 'expected'),
    [
        ('192.0.2.1', '192.0.2.2', 201),
        ('2001:db8:0:1::1', '2001:db8:0:1::2', 429),
        ('2001:db8:0:1::1', '2001:db8:0:2::1', 201),
        ('::ffff:192.0.2.1', '::ffff:192.0.2.2', 201),
        ('::ffff:192.0.2.1', '192.0.2.1', 429),
    ],
)
def test_rate_limit_is_per_ipv4_address_or_ipv6_network(
    create_client, first_address, second_address, expected
):
    client = create_client(max_registrations_per_hour=1)
    register_from(client, first_address)
    assert register_from(client, second_address).status_code == expected


@pytest.mark.parametrize(
    ('proxy_count', 'first_header', 'second_header', 'expected'),
    [
        (0, '198.51.100.1', '198.51.100.2', 429),
        (1, '198.51.100.1', '198.51.100.2', 201),
        (1, '203.0.113.1, 198.51.100.1', '203.0.113.2, 198.51.100.1', 429),
        (2, '203.0.113.1, 198.51.100.1', '203.0.113.2, 198.51.100.1', 201),
    ],
)
def test_forwarded_address_is_read_only_from_trusted_proxies(
    create_client, proxy_count, first_header, second_header, expected
):
    client = create_client(max_registrations_per_hour=1, trusted_proxy_count=proxy_count)
    register_from(client, forwarded_for=first_header)
    assert register_from(client, forwarded_for=second_header).status_code == expected
