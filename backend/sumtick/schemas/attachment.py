"""Bodies of the upload route."""

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields
from werkzeug.datastructures import FileStorage

from sumtick.schemas.base import CamelCaseSchema

PDF_SIGNATURE = b"%PDF-"


def validate_pdf(upload: FileStorage) -> None:
    signature = upload.stream.read(len(PDF_SIGNATURE))
    upload.stream.seek(0)
    if signature != PDF_SIGNATURE:
        raise ValidationError("Must be a PDF document.")


class UploadRequestSchema(CamelCaseSchema):
    file = Upload(required=True, validate=validate_pdf)


class AttachmentSchema(CamelCaseSchema):
    attachment_id = fields.UUID(required=True, attribute="id")
