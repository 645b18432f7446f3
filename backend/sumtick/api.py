"""flask-smorest, configured for this API's error shape and status codes."""

from collections.abc import Callable
from typing import Any

import flask_smorest
from flask import Flask, Request
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser

from sumtick.errors import STATUS_AND_MESSAGE_BY_CODE
from sumtick.schemas.error import ErrorCode, ErrorSchema

View = Callable[..., object]

SPEC_OPTIONS = {
    "title": "SumTick API",
    "version": "1.0.0",
    "openapi_version": "3.1.0",
    "security": [{"bearerAuth": []}],
}


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema

    def __init__(self, app: Flask) -> None:
        super().__init__(app, spec_kwargs=SPEC_OPTIONS)
        self.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})


class RequestParser(FlaskParser):
    DEFAULT_VALIDATION_STATUS = 400

    def load_json(self, req: Request, schema: Schema) -> Any:
        # Werkzeug truncates an oversized chunked body, and raises 413 only on a further read.
        req.get_data()
        req.stream.read(1)
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            # Deep nesting and integers of thousands of digits raise no JSONDecodeError.
            raise ValidationError("Invalid JSON body.") from error


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = RequestParser()

    def document_errors(self, *codes: ErrorCode) -> Callable[[View], View]:
        """Return a decorator that lists `codes` under their statuses in openapi.json."""
        codes_by_status: dict[int, list[ErrorCode]] = {}
        for code in codes:
            status, _message = STATUS_AND_MESSAGE_BY_CODE[code]
            codes_by_status.setdefault(status, []).append(code)

        def decorate_view(view: View) -> View:
            for status, status_codes in codes_by_status.items():
                description = " or ".join(status_codes)
                view = self.alt_response(status, schema=ErrorSchema, description=description)(view)
            return view

        return decorate_view
