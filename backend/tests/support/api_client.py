"""Flask's test client, with one method per API operation."""

from io import BytesIO
from typing import Any

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from tests.support.builders import ADULT_ADDRESS, PASSWORD, PDF_CONTENT, build_send_body


class ApiClient(FlaskClient):
    def set_token(self, token: str) -> None:
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def log_in(
        self, email: str = ADULT_ADDRESS, password: str = PASSWORD, **options: Any
    ) -> TestResponse:
        return self.post("/auth/login", json={"email": email, "password": password}, **options)

    def set_password(self, password: str = PASSWORD) -> TestResponse:
        return self.put("/auth/password", json={"password": password})

    def request_magic_link(self, email: str = ADULT_ADDRESS, **options: Any) -> TestResponse:
        return self.post("/auth/magic", json={"email": email}, **options)

    def verify_token(self, token: str) -> TestResponse:
        return self.post("/auth/magic/verify", json={"token": token})

    def verify_code(self, code: str, email: str = ADULT_ADDRESS) -> TestResponse:
        return self.post("/auth/magic/verify", json={"email": email, "code": code})

    def send_email(self, idempotency_key: str | None = None, **overrides: Any) -> TestResponse:
        headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
        return self.post("/email/send", json=build_send_body(**overrides), headers=headers)

    def get_email_status(self, email_id: str) -> TestResponse:
        return self.get(f"/email/{email_id}")

    def upload_attachment(
        self, content: bytes = PDF_CONTENT, filename: str = "test.pdf"
    ) -> TestResponse:
        return self.post("/email/attachments", data={"file": (BytesIO(content), filename)})


def get_error(response: TestResponse) -> tuple[int, str]:
    """Return the status and error code of `response`."""
    return response.status_code, response.get_json()["code"]
