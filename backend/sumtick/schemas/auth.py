"""Bodies of the sign-in and account routes."""

from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from sumtick.models.magic_link import CODE_LENGTH
from sumtick.schemas.base import CamelCaseSchema
from sumtick.schemas.fields import EmailAddress, Password, SignInCode, Text

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128
MAX_LINK_TOKEN_LENGTH = 128


class LoginRequestSchema(CamelCaseSchema):
    email = EmailAddress(required=True)
    password = Password(required=True, validate=validate.Length(1, MAX_PASSWORD_LENGTH))


class PasswordRequestSchema(CamelCaseSchema):
    password = Password(
        required=True, validate=validate.Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH)
    )


class MagicLinkRequestSchema(CamelCaseSchema):
    email = EmailAddress(required=True)


class VerificationRequestSchema(CamelCaseSchema):
    token = Text(validate=validate.Length(1, MAX_LINK_TOKEN_LENGTH))
    email = EmailAddress()
    code = SignInCode(
        validate=validate.Regexp(
            f"^[0-9]{{{CODE_LENGTH}}}$", error=f"Must be {CODE_LENGTH} digits."
        ),
        metadata={"description": "Spaces, dashes, dots and commas are ignored."},
    )

    @validates_schema
    def validate_combination(self, body: dict[str, str], **_kwargs: Any) -> None:
        if set(body) not in ({"token"}, {"token", "email"}, {"email", "code"}):
            raise ValidationError("Must have either token, or email and code.")


class SignInSchema(CamelCaseSchema):
    token = fields.String(required=True, metadata={"description": "Bearer token for 30 days."})
    adult_user_id = fields.UUID(required=True)


class SocketAuthSchema(CamelCaseSchema):
    token = Text(required=True)
