"""Password sign-in and account management."""

import secrets
from uuid import UUID

from flask_jwt_extended import jwt_required
from sqlalchemy import delete, select
from werkzeug.security import check_password_hash, generate_password_hash

from sumtick.api import Blueprint
from sumtick.attachment_files import delete_attachment_files
from sumtick.authentication import commit_sign_in, get_access_token, lock_current_adult
from sumtick.errors import ApiError
from sumtick.extensions import db
from sumtick.models.adult import AccessToken, Adult
from sumtick.models.attachment import Attachment
from sumtick.models.magic_link import MagicLink
from sumtick.rate_limits import LOGIN_LIMIT_PER_IP, consume_login_quota, limiter, reset_login_quota
from sumtick.schemas.auth import LoginRequestSchema, PasswordRequestSchema, SignInSchema
from sumtick.schemas.error import ErrorCode

# Checked when the address has no password, so that response time does not reveal accounts.
DUMMY_PASSWORD_HASH = generate_password_hash(secrets.token_urlsafe())

blueprint = Blueprint("account", __name__, url_prefix="/auth", description=__doc__)


@blueprint.post("/login")
@blueprint.doc(operationId="logIn", security=[])
@blueprint.arguments(LoginRequestSchema, as_kwargs=True)
@blueprint.response(200, SignInSchema)
@blueprint.document_errors(ErrorCode.INVALID_CREDENTIALS, ErrorCode.RATE_LIMITED)
@limiter.limit(LOGIN_LIMIT_PER_IP)
def log_in(email: str, password: str) -> dict[str, object]:
    """Sign in with an email address and a password."""
    consume_login_quota(email)
    # The shared lock makes a concurrent password change wait, and then revoke this token too.
    adult = db.session.scalar(select(Adult).filter_by(address=email).with_for_update(read=True))
    password_hash = adult.password_hash if adult else None
    is_password_correct = check_password_hash(password_hash or DUMMY_PASSWORD_HASH, password)
    if adult is None or not is_password_correct:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    reset_login_quota(email)
    return commit_sign_in(adult.id)


@blueprint.put("/password")
@jwt_required()
@blueprint.doc(operationId="setPassword")
@blueprint.arguments(PasswordRequestSchema, as_kwargs=True)
@blueprint.response(204)
@blueprint.document_errors(ErrorCode.UNAUTHORIZED, ErrorCode.REAUTHENTICATION_REQUIRED)
def set_password(password: str) -> None:
    """Set the password within 15 minutes of a sign-in, and revoke other tokens and magic links."""
    access_token = get_access_token()
    if not access_token.is_fresh:
        raise ApiError(ErrorCode.REAUTHENTICATION_REQUIRED)
    delete_magic_links(access_token.adult_id)
    adult = lock_current_adult()
    adult.password_hash = generate_password_hash(password)
    db.session.execute(
        delete(AccessToken).filter_by(adult_id=adult.id).where(AccessToken.id != access_token.id)
    )
    db.session.commit()


@blueprint.post("/logout")
@jwt_required()
@blueprint.doc(operationId="logOut")
@blueprint.response(204)
@blueprint.document_errors(ErrorCode.UNAUTHORIZED)
def log_out() -> None:
    """Revoke the request's token."""
    db.session.execute(delete(AccessToken).filter_by(id=get_access_token().id))
    db.session.commit()


@blueprint.delete("/account")
@jwt_required()
@blueprint.doc(operationId="deleteAccount")
@blueprint.response(204)
@blueprint.document_errors(ErrorCode.UNAUTHORIZED)
def delete_account() -> None:
    """Delete the account with its tokens, magic links, emails and attachments."""
    delete_magic_links(get_access_token().adult_id)
    adult = lock_current_adult()
    attachment_ids = db.session.scalars(select(Attachment.id).filter_by(adult_id=adult.id)).all()
    db.session.delete(adult)
    db.session.commit()
    delete_attachment_files(attachment_ids)


def delete_magic_links(adult_id: UUID) -> None:
    """Call before locking the adult: verification locks in that order, which avoids a deadlock."""
    address = select(Adult.address).filter_by(id=adult_id).scalar_subquery()
    db.session.execute(delete(MagicLink).filter_by(address=address))
