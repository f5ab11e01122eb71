"""A database of server 1.0, whose schema is migration 0001."""

import hashlib

import pytest
from alembic import command
from alembic.config import Config
from flask_jwt_extended import create_access_token
from sqlalchemy import MetaData, NullPool, create_engine

from paytide_server.config import DatabaseSettings
from paytide_server.database import ALEMBIC_CONFIG_PATH
from paytide_server.services.idle_groups import list_idle_groups
from tests.api import JOIN_TOKEN, NOW, DeviceClient, create_change, create_tombstone, get_error
from tests.databases import DIALECTS, create_temporary_database

# Values are in the column order of migration 0001.
VERSION_1_ROWS = {
    'sync_groups': [
        ('shared', hashlib.sha256(JOIN_TOKEN.encode()).hexdigest(), 12, 2, 178),
        ('only-token', 'other-hash', 0, 0, 0),
        ('only-device', None, 0, 0, 0),
        ('unreachable', None, 13, 1, 77),
    ],
    'devices': [
        ('first', 'shared', 'Pixel', 1, 12, 12),
        ('second', 'only-device', None, 1, None, 0),
    ],
    'records': [
        ('shared', 'rent', 'expenses', 100, 11, 100, '{"ciphertext":"first"}'),
        ('shared', 'salary', 'expenses', 100, 12, 78, None),
        ('unreachable', 'gym', 'expenses', 100, 13, 77, None),
    ],
}


def read_rows(engine, table_name):
    with engine.connect() as connection:
        return sorted(map(tuple, connection.exec_driver_sql(f'SELECT * FROM {table_name}')))


@pytest.fixture(params=DIALECTS)
def database_url(request):
    with create_temporary_database(request.param) as url:
        yield url


@pytest.fixture
def alembic_config(database_url):
    settings = DatabaseSettings(database_url=database_url)
    return Config(ALEMBIC_CONFIG_PATH, attributes={'settings': settings})


@pytest.fixture
def engine(database_url, alembic_config):
    command.upgrade(alembic_config, '0001')
    engine = create_engine(database_url, poolclass=NullPool)
    metadata = MetaData()
    metadata.reflect(engine)
    with engine.begin() as connection:
        for table_name, rows in VERSION_1_ROWS.items():
            connection.execute(metadata.tables[table_name].insert().values(rows))
    return engine


def test_health_fails_until_the_upgrade(client, alembic_config):
    assert get_error(client.get('/health')) == (503, 'database_unavailable')
    command.upgrade(alembic_config, 'head')
    assert client.get('/health').status_code == 200


class TestAfterUpgrade:
    @pytest.fixture(autouse=True)
    def upgrade_to_head(self, create_client, alembic_config):
        command.upgrade(alembic_config, 'head')

    def test_same_rows_are_served(self, client):
        body = DeviceClient(client, registrationMode='join').sync_records()
        assert (body['serverTime'], body['changes'], body['tombstones']) == (
            12,
            [create_change('rent')],
            [create_tombstone('salary')],
        )

    def test_device_continues_from_its_cursor(self, client, device):
        with client.application.app_context():
            device.sync_key = create_access_token('first')
        body = device.sync_records(12, [create_change('gym')], requireLatest=True)
        assert (body['isStored'], body['changes']) == (True, [create_change('gym')])

    def test_tombstone_accepts_a_proof(self, device):
        tombstone = create_tombstone('salary', proof='proof')
        body = device.sync_records(tombstones=[tombstone], schemaVersion=2)
        assert body['tombstones'] == [tombstone]

    def test_record_count_excludes_tombstones(self, create_client):
        device = DeviceClient(create_client(max_group_records=2))
        statuses = [device.post_sync(0, [create_change(key)]).status_code for key in 'ab']
        assert statuses == [200, 413]

    def test_only_the_unreachable_group_is_deleted(self, count_rows):
        assert count_rows() == [3, 2, 2]

    def test_idle_time_starts_at_the_upgrade(self, client):
        with client.application.app_context():
            assert [group.last_activity_at for group in list_idle_groups(NOW + 1)] == [NOW] * 3

    @pytest.mark.parametrize('table_name', VERSION_1_ROWS)
    def test_downgrade_restores_the_reachable_rows(self, engine, alembic_config, table_name):
        command.downgrade(alembic_config, '0001')
        expected = sorted(row for row in VERSION_1_ROWS[table_name] if row[0] != 'unreachable')
        assert read_rows(engine, table_name) == expected
