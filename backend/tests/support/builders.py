"""Valid request bodies and signed-in adults."""

from typing import Any

from sumtick.authentication import commit_sign_in
from sumtick.routes.magic_links import upsert_adult

ADULT_ADDRESS = "adult@example.com"
RECIPIENT_ADDRESS = "teacher@example.com"
PASSWORD = "a long test password"
PDF_CONTENT = b"%PDF-1.7\nprintable test\n%%EOF\n"

JsonObject = dict[str, Any]


def build_problem(**overrides: Any) -> JsonObject:
    return {"a": 7, "b": 8, "op": "add", "given": 15, "state": "correct", **overrides}


def build_summary(problems: list[JsonObject] | None = None, **overrides: Any) -> JsonObject:
    problems = problems or [build_problem() for _ in range(5)]
    return {
        "firstName": "Mia",
        "testDate": "2027-01-08",
        "settings": {
            "operation": "add",
            "problemCount": len(problems),
            "minOperand": 0,
            "maxOperand": 10,
            "timerSeconds": 120,
            "instantFeedback": True,
        },
        "correctCount": sum(problem["state"] == "correct" for problem in problems),
        "elapsedSeconds": 74,
        "problems": problems,
        **overrides,
    }


def build_send_body(**overrides: Any) -> JsonObject:
    return {"to": [RECIPIENT_ADDRESS], "note": "", "summary": build_summary(), **overrides}


def build_bearer_headers(token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"}


def create_token(address: str = ADULT_ADDRESS) -> str:
    """Sign in as `address`, creating the account if needed. Requires an app context."""
    return str(commit_sign_in(upsert_adult(address))["token"])
