"""Reading of delivered messages."""

import re
from email.message import EmailMessage
from typing import NamedTuple


class SignInSecrets(NamedTuple):
    token: str
    code: str


def get_body(message: EmailMessage, subtype: str = "plain") -> str:
    part = message.get_body([subtype])
    assert part is not None, f"message has no text/{subtype} part"
    return str(part.get_content()).replace("\r\n", "\n")


def parse_sign_in_secrets(message: EmailMessage) -> SignInSecrets:
    text = get_body(message)
    [token] = re.findall(r"#token=(\S+)", text)
    [code] = re.findall(r"^\d{4} \d{4}$", text, re.MULTILINE)
    return SignInSecrets(token, code.replace(" ", ""))
