"""The application factory."""

from flask import Flask
from flask_jwt_extended import JWTManager
from werkzeug.middleware.proxy_fix import ProxyFix

from paytide_server.commands import manage_idle_groups
from paytide_server.config import Settings
from paytide_server.database import init_database
from paytide_server.error_handlers import register_error_handlers
from paytide_server.request_logging import init_request_logging
from paytide_server.routes import devices, health, sync


def create_app(settings: Settings) -> Flask:
    app = Flask(__name__, static_folder=None)
    app.config.update(
        SETTINGS=settings,
        MAX_CONTENT_LENGTH=settings.max_request_bytes,
        JWT_SECRET_KEY=settings.jwt_secret_key.get_secret_value(),
        JWT_ACCESS_TOKEN_EXPIRES=False,
        JWT_ENCODE_NBF=False,
        # Keys never travel in cookies, so the CSRF claim would only lengthen them.
        JWT_COOKIE_CSRF_PROTECT=False,
        # Tolerates clock skew between the host that issued a key and the host that verifies it.
        JWT_DECODE_LEEWAY=300,
    )
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    init_request_logging(app, settings.log_level)
    init_database(app, settings)
    register_error_handlers(app, JWTManager(app))
    for blueprint in (devices.blueprint, health.blueprint, sync.blueprint):
        app.register_blueprint(blueprint)
    app.cli.add_command(manage_idle_groups)
    return app
