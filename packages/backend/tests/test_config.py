import pytest
from pydantic import ValidationError

from paytide_server.config import DatabaseSettings, Settings


def test_jwt_secret_key_is_required(monkeypatch):
    monkeypatch.delenv('JWT_SECRET_KEY', raising=False)
    with pytest.raises(ValidationError, match='jwt_secret_key'):
        Settings()


def test_short_jwt_secret_key_is_rejected_without_being_quoted():
    with pytest.raises(ValidationError, match='at least 32') as error:
        Settings(jwt_secret_key='private-value')
    assert 'private-value' not in str(error.value)


def test_limits_are_read_from_the_environment(monkeypatch):
    monkeypatch.setenv('MAX_PAGE_ROWS', '7')
    assert Settings(jwt_secret_key='x' * 32).max_page_rows == 7


def test_default_database_is_a_file_in_the_working_directory(monkeypatch, tmp_path):
    monkeypatch.delenv('DATABASE_URL', raising=False)
    monkeypatch.chdir(tmp_path)
    assert DatabaseSettings().database_url == f'sqlite:///{tmp_path}/paytide.sqlite3'


@pytest.mark.parametrize('scheme', ['postgres', 'postgresql', 'postgresql+psycopg'])
def test_postgresql_url_uses_psycopg(scheme):
    settings = DatabaseSettings(database_url=f'{scheme}://user:p%40ss@localhost/paytide')
    assert settings.database_url.startswith('postgresql+psycopg://user:p%40ss@localhost/paytide?')


@pytest.mark.parametrize(
    ('query', 'expected'),
    [
        ('', 'connect_timeout=5'),
        ('?sslmode=require', 'connect_timeout=5&sslmode=require'),
        ('?connect_timeout=9', 'connect_timeout=9'),
    ],
)
def test_postgresql_connect_timeout_defaults_to_5_seconds(query, expected):
    settings = DatabaseSettings(database_url=f'postgresql://localhost/paytide{query}')
    assert settings.database_url == f'postgresql+psycopg://localhost/paytide?{expected}'


@pytest.mark.parametrize('url', ['mysql://localhost/paytide', 'sqlite://', 'paytide.sqlite3'])
def test_unsupported_database_url_is_rejected(url):
    with pytest.raises(ValidationError, match='DATABASE_URL'):
        DatabaseSettings(database_url=url)
