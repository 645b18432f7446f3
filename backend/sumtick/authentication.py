"""Bearer tokens. A JWT is valid only while its `AccessToken` row exists."""

from typing import Any
from uuid import UUID

from flask import Response
from flask_jwt_extended import JWTManager, create_access_token, get_current_user
from sqlalchemy.orm import Session

from sumtick.errors import ApiError, build_error_response
from sumtick.extensions import db
from sumtick.models.adult import ACCESS_TOKEN_LIFETIME, AccessToken, Adult
from sumtick.schemas.error import ErrorCode

jwt = JWTManager()


@jwt.user_lookup_loader
def find_access_token(_header: dict[str, Any], claims: dict[str, Any]) -> AccessToken | None:
    # `db.session` would hold its connection while the route reads a slow client's body.
    with Session(db.engine) as session:
        return session.get(AccessToken, UUID(claims["jti"]))


@jwt.expired_token_loader
@jwt.invalid_token_loader
@jwt.unauthorized_loader
@jwt.user_lookup_error_loader
def reject_token(*_details: object) -> Response:
    return build_error_response(ErrorCode.UNAUTHORIZED)


def commit_sign_in(adult_id: UUID) -> dict[str, object]:
    """Commit the transaction with a new access token, and return the sign-in response body."""
    access_token = AccessToken(adult_id=adult_id)
    db.session.add(access_token)
    db.session.commit()
    token = create_access_token(
        identity=str(adult_id),
        expires_delta=ACCESS_TOKEN_LIFETIME,
        additional_claims={"jti": str(access_token.id)},
    )
    return {"token": token, "adult_user_id": adult_id}


def get_access_token() -> AccessToken:
    """Return the row of the request's bearer token. Requires `jwt_required`."""
    access_token: AccessToken = get_current_user()
    return access_token


def lock_current_adult() -> Adult:
    """Lock the signed-in adult's row, which serializes that adult's writes across processes."""
    adult = db.session.get(Adult, get_access_token().adult_id, with_for_update=True)
    if adult is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return adult
