"""The base of every JSON schema."""

from typing import Any

from marshmallow import Schema, fields


class CamelCaseSchema(Schema):
    """Maps snake_case attributes to camelCase JSON keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = first_word + "".join(word.title() for word in other_words)
