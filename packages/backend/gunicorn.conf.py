"""Gunicorn defaults. Command-line options and GUNICORN_CMD_ARGS override them."""

import os

from paytide_server.config import DatabaseSettings

if DatabaseSettings().uses_sqlite:
    # SQLite has one writer: one process parses while the other holds the lock. More processes
    # poll for that lock, and more threads delay its holder by competing for the GIL.
    default_worker_count, threads = 2, 1
else:
    default_worker_count, threads = min(os.cpu_count() or 1, 8), 4

workers = int(os.environ.get('WEB_CONCURRENCY', default_worker_count))
worker_class = 'gthread'
keepalive = 5
control_socket_disable = True
