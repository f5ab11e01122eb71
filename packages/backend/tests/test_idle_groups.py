import pytest

from paytide_server.services.idle_groups import delete_idle_group, list_idle_groups
from tests.api import NOW, OTHER_JOIN_TOKEN, DeviceClient, create_change, get_change_ids

THIRTY_DAYS = 30 * 24 * 60 * 60 * 1000


@pytest.fixture
def device(device, set_time):
    """A device whose group has one record, and has been idle for just over 30 days."""
    device.sync_records(changes=[create_change()])
    set_time(NOW + THIRTY_DAYS + 1)
    return device


@pytest.fixture
def run_command(client):
    runner = client.application.test_cli_runner()
    return lambda arguments, answer=None: runner.invoke(
        args=f'idle-groups {arguments}', input=answer
    )


def test_list_describes_each_group(device, run_command):
    assert run_command('--days 30').output[32:] == (
        ' last_activity=2027-01-15 records=1 bytes=100\nIdle groups: 1\n'
    )


def test_list_deletes_nothing(device, run_command, count_rows):
    run_command('--days 30 --yes')
    assert count_rows() == [1, 1, 1]


def test_group_idle_for_exactly_the_given_time_is_not_listed(device, run_command, set_time):
    set_time(NOW + THIRTY_DAYS)
    assert run_command('--days 30').output == 'Idle groups: 0\n'


def test_download_is_activity(device, run_command):
    device.sync_records(NOW)
    assert run_command('--days 30').output == 'Idle groups: 0\n'


def test_registration_is_activity(client, device, run_command):
    DeviceClient(client, registrationMode='join')
    assert run_command('--days 30').output == 'Idle groups: 0\n'


def test_disconnect_is_activity(device, run_command):
    device.send_request('DELETE', '/v1/devices/current')
    assert run_command('--days 30').output == 'Idle groups: 0\n'


def test_group_without_devices_becomes_idle(device, run_command, set_time):
    device.send_request('DELETE', '/v1/devices/current')
    set_time(NOW + 2 * THIRTY_DAYS + 2)
    assert 'last_activity=2027-02-14' in run_command('--days 30').output


@pytest.mark.parametrize(
    ('option', 'answer', 'expected'),
    [('--yes', None, [0, 0, 0]), ('', 'y\n', [0, 0, 0]), ('', '\n', [1, 1, 1])],
)
def test_deletion_needs_confirmation(device, run_command, count_rows, option, answer, expected):
    run_command(f'--days 30 --delete {option}', answer)
    assert count_rows() == expected


def test_deletion_leaves_active_groups(client, device, run_command):
    active_device = DeviceClient(client, OTHER_JOIN_TOKEN)
    active_device.sync_records(changes=[create_change('gym')])
    assert run_command('--days 30 --delete --yes').output.endswith('Deleted groups: 1\n')
    assert get_change_ids(active_device.sync_records()) == ['gym']


def test_group_that_syncs_after_it_was_listed_is_kept(client, device):
    with client.application.app_context():
        [group] = list_idle_groups(NOW + 1)
        device.sync_records(NOW)
        assert delete_idle_group(group.id, NOW + 1) is False


@pytest.mark.parametrize('option', ['', '--days 0', '--days -1', '--days 36501', '--days soon'])
def test_invalid_day_count_deletes_nothing(device, run_command, count_rows, option):
    assert run_command(f'{option} --delete --yes').exit_code == 2
    assert count_rows() == [1, 1, 1]


def test_unmigrated_database_is_reported_without_a_traceback(create_client, tmp_path):
    app = create_client(database_url=f'sqlite:///{tmp_path}/empty.sqlite3').application
    assert app.test_cli_runner().invoke(args='idle-groups --days 30').output == (
        'Error: The database at DATABASE_URL is unreachable or not migrated: '
        'no such table: sync_groups\n'
    )
