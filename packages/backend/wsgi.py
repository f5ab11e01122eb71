"""Production entry point: `gunicorn wsgi:app`."""

from paytide_server.app import create_app
from paytide_server.config import Settings

app = create_app(Settings())
