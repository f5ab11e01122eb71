import secrets

import pytest
from hypothesis import HealthCheck, settings
from sqlalchemy import create_engine, func, select

from paytide_server import clock
from paytide_server.app import create_app
from paytide_server.config import DatabaseSettings, Settings
from paytide_server.database import db, upgrade_database
from paytide_server.models import Base, Device, Record, SyncGroup
from tests.api import NOW, DeviceClient, ValidatingClient
from tests.databases import DIALECTS, create_temporary_database

# Examples share one database, so later examples also run against earlier examples' rows.
settings.register_profile(
    'paytide',
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile('paytide')


@pytest.fixture(scope='session', params=DIALECTS)
def database_url(request):
    with create_temporary_database(request.param) as url:
        upgrade_database(DatabaseSettings(database_url=url))
        yield url


@pytest.fixture
def engine(database_url):
    """Direct access to the database, which is emptied after each test."""
    engine = create_engine(database_url)
    yield engine
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    engine.dispose()


@pytest.fixture
def count_rows(engine):
    """Return the row counts of sync_groups, devices and records."""

    def count_table_rows():
        with engine.connect() as connection:
            return [
                connection.scalar(select(func.count()).select_from(model))
                for model in (SyncGroup, Device, Record)
            ]

    return count_table_rows


@pytest.fixture
def set_time(monkeypatch):
    return lambda now: monkeypatch.setattr(clock, 'get_current_time', lambda: now)


@pytest.fixture
def create_client(database_url, engine, set_time):
    """Each call creates a separate app, like another host, on the same database and secret."""
    set_time(NOW)
    defaults = {'database_url': database_url, 'jwt_secret_key': secrets.token_hex(32)}
    apps = []

    def create_app_client(**overrides):
        app = create_app(Settings(**{**defaults, **overrides}))
        app.test_client_class = ValidatingClient
        apps.append(app)
        return app.test_client()

    yield create_app_client
    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def device(client):
    return DeviceClient(client)


@pytest.fixture
def peer(client, device):
    """A second device in the group of `device`."""
    return DeviceClient(client, registrationMode='join')
