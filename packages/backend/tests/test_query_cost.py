"""Counts SQLite's virtual machine instructions, which do not vary with machine load."""

import pytest

from paytide_server.database import db
from tests.api import DeviceClient, create_changes


def count_incremental_sync_instructions(client, record_count):
    device = DeviceClient(client, join_token=None)
    body = device.sync_records(changes=create_changes(map(str, range(record_count))))
    instructions = []
    with client.application.app_context(), db.engine.connect() as connection:
        sqlite_connection = connection.connection.driver_connection
    sqlite_connection.set_progress_handler(lambda: instructions.append(None), 1)
    device.sync_records(body['serverTime'], create_changes('123', updated_at=101))
    sqlite_connection.set_progress_handler(None, 1)
    return len(instructions)


@pytest.mark.parametrize('database_url', ['sqlite'], indirect=True)
def test_incremental_sync_costs_the_same_in_a_group_ten_times_as_large(client):
    small_group_cost = count_incremental_sync_instructions(client, 100)
    large_group_cost = count_incremental_sync_instructions(client, 1000)
    assert small_group_cost > 0
    assert large_group_cost == pytest.approx(small_group_cost, rel=0.1)
