"""Gunicorn defaults. Command-line options and GUNICORN_CMD_ARGS override them."""

import os

from paytide_server.config import DatabaseSettings

# SQLite has one writer, and a second process would poll for its lock instead of queueing.
default_worker_count = 1 if DatabaseSettings().uses_sqlite else min(os.cpu_count() or 1, 8)

workers = int(os.environ.get('WEB_CONCURRENCY', default_worker_count))
worker_class = 'gthread'
threads = 4
keepalive = 5
control_socket_disable = True
