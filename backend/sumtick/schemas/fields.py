"""Fields that normalize text as people type it, and then validate it."""

import re
import unicodedata
from typing import Any

from marshmallow import ValidationError, fields, validate

MAX_ADDRESS_LENGTH = 254
MAX_LOCAL_PART_LENGTH = 64
ATOM = r"[a-z0-9!#$%&'*+/=?^_`{|}~-]+"
DOMAIN_LABEL = r"[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?"
TOP_LEVEL_LABEL = r"[a-z][a-z0-9-]{0,61}[a-z0-9]"
LOCAL_PART_PATTERN = re.compile(rf"{ATOM}(?:\.{ATOM})*")
DOMAIN_PATTERN = re.compile(rf"(?:{DOMAIN_LABEL}\.)+{TOP_LEVEL_LABEL}")
ADDRESS_LIST_ITEM_PATTERN = re.compile(r"[^\s,;]+")
CODE_SEPARATOR_PATTERN = re.compile(r"[\s.,\u2010-\u2015-]")
# Controls, unpaired surrogates and line separators. Format characters (Cf) occur in emoji.
FORBIDDEN_CATEGORIES = {"Cc", "Cs", "Zl", "Zp"}


def normalize_address(address: str) -> str:
    return address.strip().lower()


def validate_address(address: str) -> None:
    local_part, _, domain = address.partition("@")
    is_valid = (
        len(address) <= MAX_ADDRESS_LENGTH
        and len(local_part) <= MAX_LOCAL_PART_LENGTH
        and LOCAL_PART_PATTERN.fullmatch(local_part)
        and DOMAIN_PATTERN.fullmatch(domain)
        # "=?" starts an RFC 2047 encoded word, which mail software decodes to another address.
        and "=?" not in local_part
    )
    if not is_valid:
        raise ValidationError("Not a valid email address.")


class BoundedInteger(fields.Integer):
    """A required JSON integer from `minimum` to `maximum`, inclusive."""

    def __init__(self, minimum: int, maximum: int, **kwargs: Any) -> None:
        super().__init__(
            required=True, strict=True, validate=validate.Range(minimum, maximum), **kwargs
        )


class BoundedList(fields.List[Any]):
    """A required list whose length is checked before its items, so a huge one costs no time."""

    def __init__(self, item_field: fields.Field[Any], min_length: int, max_length: int) -> None:
        self.validate_length = validate.Length(min_length, max_length)
        super().__init__(item_field, required=True, validate=self.validate_length)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self.validate_length(value)
        return super()._deserialize(value, *args, **kwargs)


class Text(fields.String):
    """A string without control characters. Validators receive the result of `normalize_text`."""

    allowed_control_characters = ""

    def normalize_text(self, text: str) -> str:
        return text.strip()

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = self.normalize_text(super()._deserialize(value, *args, **kwargs))
        for character in text:
            is_forbidden = unicodedata.category(character) in FORBIDDEN_CATEGORIES
            if is_forbidden and character not in self.allowed_control_characters:
                raise ValidationError(f"Must not contain the character U+{ord(character):04X}.")
        return text


class MultilineText(Text):
    allowed_control_characters = "\n\t"

    def normalize_text(self, text: str) -> str:
        return "\n".join(text.strip().splitlines())


class Password(Text):
    def normalize_text(self, text: str) -> str:
        # Keyboards differ in whether an accented letter is one code point or two.
        return unicodedata.normalize("NFC", text)


class SignInCode(Text):
    def normalize_text(self, text: str) -> str:
        return CODE_SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text))


class EmailAddress(Text):
    def __init__(self, **kwargs: Any) -> None:
        metadata = {"format": "email", "maxLength": MAX_ADDRESS_LENGTH}
        super().__init__(validate=validate_address, metadata=metadata, **kwargs)

    def normalize_text(self, text: str) -> str:
        return normalize_address(text)


class EmailAddressList(fields.List[str]):
    """Distinct addresses. An item may hold several, separated by commas, semicolons or spaces."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(EmailAddress(), **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[str | None]:
        if isinstance(value, list) and all(isinstance(item, str) for item in value):
            value = ADDRESS_LIST_ITEM_PATTERN.findall(" ".join(value))
        return list(dict.fromkeys(super()._deserialize(value, *args, **kwargs)))
