"""Uploads of a test's printable PDF."""

import logging
import os

from flask import request
from flask_jwt_extended import get_jwt_identity, jwt_required
from werkzeug.datastructures import FileStorage

from sumtick.api import Blueprint
from sumtick.attachment_files import save_attachment_file
from sumtick.authentication import lock_current_adult
from sumtick.errors import ApiError
from sumtick.extensions import db
from sumtick.models.attachment import Attachment
from sumtick.rate_limits import UPLOAD_LIMIT_PER_ADULT, limiter
from sumtick.schemas.attachment import AttachmentSchema, UploadRequestSchema
from sumtick.schemas.error import ErrorCode

MAX_ATTACHMENT_BYTES = 2 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096

logger = logging.getLogger(__name__)
blueprint = Blueprint("attachments", __name__, url_prefix="/email", description=__doc__)


@blueprint.before_request
def set_upload_size_limit() -> None:
    request.max_content_length = MAX_ATTACHMENT_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/attachments")
@jwt_required()
@limiter.limit(UPLOAD_LIMIT_PER_ADULT, key_func=get_jwt_identity)
@blueprint.doc(operationId="uploadAttachment")
@blueprint.arguments(UploadRequestSchema, location="files", as_kwargs=True)
@blueprint.response(201, AttachmentSchema)
@blueprint.document_errors(
    ErrorCode.UNAUTHORIZED, ErrorCode.PAYLOAD_TOO_LARGE, ErrorCode.RATE_LIMITED
)
def upload_attachment(file: FileStorage) -> Attachment:
    """Store a PDF of at most 2 MB, for one `POST /email/send` within an hour."""
    if file.stream.seek(0, os.SEEK_END) > MAX_ATTACHMENT_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
    file.stream.seek(0)

    attachment = Attachment(adult_id=lock_current_adult().id)
    db.session.add(attachment)
    # The row is committed first, because `erase_expired_data` deletes any file that has no row.
    db.session.commit()
    try:
        save_attachment_file(attachment.id, file)
    except OSError as error:
        logger.error("Cannot write to ATTACHMENT_DIRECTORY: %s", error)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE) from error
    return attachment
