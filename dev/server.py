"""Runs the migrated sync server for development and end-to-end tests."""

import argparse
import logging
import signal
import sys
import tempfile
from contextlib import suppress
from pathlib import Path

from flask_cors import CORS
from werkzeug.serving import make_server

sys.path.insert(0, str(Path(__file__).resolve().parents[1] / 'packages' / 'backend'))

from paytide_server.app import create_app
from paytide_server.config import Settings
from paytide_server.database import upgrade_database

DEFAULT_DATABASE_PATH = Path(__file__).resolve().parent / '.data' / 'sync.sqlite3'
DEVELOPMENT_JWT_SECRET = 'paytide-development-secret-not-for-production'
TEST_REGISTRATION_LIMIT = 1_000_000


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument('--host', default='127.0.0.1')
    parser.add_argument('--port', type=int, default=5057, help='0 selects a free port')
    storage = parser.add_mutually_exclusive_group()
    storage.add_argument('--database', type=Path, default=DEFAULT_DATABASE_PATH, metavar='PATH')
    storage.add_argument(
        '--temporary',
        action='store_true',
        help='use a fresh database that is deleted on exit, and raise the registration limit',
    )
    return parser.parse_args()


def run_server(host: str, port: int, database_path: Path, **overrides: int) -> None:
    database_path.parent.mkdir(parents=True, exist_ok=True)
    settings = Settings(
        database_url=f'sqlite:///{database_path}',
        jwt_secret_key=DEVELOPMENT_JWT_SECRET,
        **overrides,
    )
    upgrade_database(settings)
    app = create_app(settings)
    CORS(app, expose_headers=['Retry-After', 'X-Request-ID'])
    # The app logs each request itself.
    logging.getLogger('werkzeug').setLevel(logging.WARNING)
    server = make_server(host, port, app, threaded=True)
    print(f'Sync server listening on http://{host}:{server.port}', flush=True)
    server.serve_forever()


def main() -> None:
    arguments = parse_arguments()
    # SIGINT is set explicitly because a shell starts background jobs with it ignored.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.default_int_handler)
    if arguments.temporary:
        with tempfile.TemporaryDirectory(prefix='paytide-') as directory:
            run_server(
                arguments.host,
                arguments.port,
                Path(directory) / 'sync.sqlite3',
                max_registrations_per_hour=TEST_REGISTRATION_LIMIT,
            )
    else:
        run_server(arguments.host, arguments.port, arguments.database)


if __name__ == '__main__':
    with suppress(KeyboardInterrupt):
        main()
