"""Socket.IO: pushes each email's delivery result to its owner.

A socket joins the room of its access token, not of its adult, so revoking a token stops its
events whichever process holds the socket.
"""

from typing import Any

from flask import Flask, current_app
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO, join_room
from jwt import PyJWTError
from marshmallow import ValidationError
from socketio import RedisManager, exceptions
from sqlalchemy import select

from sumtick.authentication import find_access_token
from sumtick.config import MAX_JSON_BODY_BYTES, REDIS_TIMEOUT_SECONDS
from sumtick.errors import DEPENDENCY_ERRORS
from sumtick.extensions import db
from sumtick.models.adult import AccessToken
from sumtick.models.email import Email
from sumtick.schemas.auth import SocketAuthSchema
from sumtick.schemas.email import EmailStatusSchema
from sumtick.schemas.error import ErrorCode

EMAIL_STATUS_EVENT = "email:status"


def init_sockets(app: Flask) -> None:
    configured_origins = [app.config["PUBLIC_URL"], *app.config["CORS_ORIGINS"]]

    def is_origin_allowed(origin: str | None, environ: dict[str, Any]) -> bool:
        # React Native sends the API's own address as the Origin of a WebSocket.
        host = environ.get("HTTP_HOST")
        return origin in (f"http://{host}", f"https://{host}", *configured_origins)

    socketio = SocketIO(
        app,
        async_mode="threading",
        client_manager=RedisManager(
            app.config["REDIS_URL"],
            channel="sumtick",
            redis_options={"socket_connect_timeout": REDIS_TIMEOUT_SECONDS},
        ),
        cors_allowed_origins=is_origin_allowed,
        max_http_buffer_size=MAX_JSON_BODY_BYTES,
    )
    socketio.on_event("connect", authenticate_socket)


def authenticate_socket(auth: Any = None) -> None:
    try:
        claims = decode_token(SocketAuthSchema().load(auth)["token"])
        access_token = find_access_token({}, claims)
    except (ValidationError, PyJWTError, JWTExtendedException):
        access_token = None
    except DEPENDENCY_ERRORS as error:
        raise exceptions.ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
    if access_token is None:
        raise exceptions.ConnectionRefusedError(ErrorCode.UNAUTHORIZED)
    join_room(str(access_token.id))


def emit_email_status(email: Email) -> None:
    socketio: SocketIO = current_app.extensions["socketio"]
    payload = EmailStatusSchema().dump(email)
    for token_id in db.session.scalars(select(AccessToken.id).filter_by(adult_id=email.adult_id)):
        socketio.emit(EMAIL_STATUS_EVENT, payload, to=str(token_id))
