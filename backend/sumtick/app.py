"""The application factory."""

import os
from collections.abc import Mapping

from flask import Flask
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from sumtick.api import Api
from sumtick.authentication import jwt
from sumtick.config import BACKEND_DIRECTORY, load_config
from sumtick.errors import register_error_handlers
from sumtick.extensions import db, mail, migrate
from sumtick.rate_limits import limiter
from sumtick.routes import account, attachments, emails, health, magic_links
from sumtick.security_headers import add_security_headers
from sumtick.sockets import init_sockets
from sumtick.tasks.queue import init_celery


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    """Build the app from the variables in `environment`. Opens no connection."""
    app = Flask("sumtick")
    app.config.update(load_config(environment))
    app.jinja_options = {"trim_blocks": True, "lstrip_blocks": True}

    db.init_app(app)
    migrate.init_app(app, db, directory=str(BACKEND_DIRECTORY / "migrations"))
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    CORS(app)
    init_celery(app)
    init_sockets(app)

    api = Api(app)
    for module in (account, magic_links, emails, attachments, health):
        api.register_blueprint(module.blueprint)
    register_error_handlers(app)
    app.after_request(add_security_headers)

    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app
