"""Sign-in by emailed link or code, which also creates the account."""

from uuid import UUID

from flask import Response, current_app, make_response, render_template
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from sumtick.api import Blueprint
from sumtick.authentication import commit_sign_in
from sumtick.errors import ApiError
from sumtick.extensions import db
from sumtick.models.adult import Adult
from sumtick.models.magic_link import MagicLink, hash_secret
from sumtick.rate_limits import (
    MAGIC_LINK_LIMIT_PER_ADDRESS,
    MAGIC_LINK_LIMIT_PER_IP,
    VERIFICATION_LIMIT_PER_IP,
    get_requested_address,
    limiter,
)
from sumtick.schemas.auth import MagicLinkRequestSchema, SignInSchema, VerificationRequestSchema
from sumtick.schemas.error import ErrorCode
from sumtick.tasks.queue import enqueue_task
from sumtick.tasks.sign_in import deliver_magic_link

blueprint = Blueprint("magic_links", __name__, url_prefix="/auth", description=__doc__)


@blueprint.post("/magic")
@blueprint.doc(operationId="requestMagicLink", security=[])
@blueprint.arguments(MagicLinkRequestSchema, as_kwargs=True)
@blueprint.response(204)
@blueprint.document_errors(ErrorCode.RATE_LIMITED)
@limiter.limit(MAGIC_LINK_LIMIT_PER_IP)
@limiter.limit(MAGIC_LINK_LIMIT_PER_ADDRESS, key_func=get_requested_address)
def request_magic_link(email: str) -> None:
    """Email a sign-in link and an 8-digit code, whether or not the address has an account."""
    magic_link = MagicLink(address=email)
    db.session.add(magic_link)
    db.session.commit()
    enqueue_task(deliver_magic_link, magic_link.id)


@blueprint.get("/magic/open")
@blueprint.doc(operationId="getLandingPage", security=[])
@blueprint.response(200, {"type": "string"}, content_type="text/html")
def get_landing_page() -> Response:
    """Serve the page that opens the app.

    The link carries its token in the URL fragment, which the browser never sends to a server.
    """
    app_link_base = current_app.config["APP_LINK_BASE"]
    return make_response(render_template("landing.html", app_link_base=app_link_base))


@blueprint.post("/magic/verify")
@blueprint.doc(operationId="verifyMagicLink", security=[])
@blueprint.arguments(VerificationRequestSchema)
@blueprint.response(200, SignInSchema)
@blueprint.document_errors(ErrorCode.INVALID_LINK, ErrorCode.INVALID_CODE, ErrorCode.RATE_LIMITED)
@limiter.limit(VERIFICATION_LIMIT_PER_IP)
def verify_magic_link(body: dict[str, str]) -> dict[str, object]:
    """Sign in with either the link's `token`, or `email` and `code`.

    When `email` accompanies `token`, a link that was sent to another address is invalid.
    """
    if "token" in body:
        address = consume_token(body["token"])
        if body.get("email", address) != address:
            raise ApiError(ErrorCode.INVALID_LINK)
    else:
        address = body["email"]
        consume_code(address, body["code"])
    return commit_sign_in(upsert_adult(address))


def consume_token(token: str) -> str:
    """Delete the magic link of `token` and return its address."""
    address = db.session.scalar(
        delete(MagicLink)
        .where(MagicLink.token_hash == hash_secret(token), MagicLink.is_usable())
        .returning(MagicLink.address)
    )
    if address is None:
        raise ApiError(ErrorCode.INVALID_LINK)
    return address


def consume_code(address: str, code: str) -> None:
    """Delete the magic link of `code`. A wrong code counts against every link of `address`."""
    magic_links = db.session.scalars(
        select(MagicLink)
        .where(MagicLink.address == address, MagicLink.is_usable())
        .order_by(MagicLink.id)
        .with_for_update()
    ).all()
    for magic_link in magic_links:
        if magic_link.matches_code(code):
            db.session.delete(magic_link)
            return
    for magic_link in magic_links:
        magic_link.wrong_code_count += 1
    db.session.commit()
    raise ApiError(ErrorCode.INVALID_CODE)


def upsert_adult(address: str) -> UUID:
    # DO NOTHING would return no row for an existing account.
    return db.session.scalars(
        insert(Adult)
        .values(address=address)
        .on_conflict_do_update(index_elements=[Adult.address], set_={"address": address})
        .returning(Adult.id)
    ).one()
