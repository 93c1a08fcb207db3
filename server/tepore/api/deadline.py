"""The header with which a client limits how late its command may be accepted."""

from datetime import datetime
from typing import Any

from flask import request
from marshmallow import ValidationError, fields

DEADLINE_HEADER = "Tepore-Deadline"

DEADLINE_OPENAPI: dict[str, Any] = {
    "parameters": [
        {
            "in": "header",
            "name": DEADLINE_HEADER,
            "description": "An instant on the server's clock, from which the command is refused.",
            "schema": {"type": "string", "format": "date-time"},
        }
    ]
}


def read_deadline() -> datetime | None:
    try:
        return fields.AwareDateTime(allow_none=True).deserialize(
            request.headers.get(DEADLINE_HEADER)
        )
    except ValidationError as error:
        raise ValidationError({DEADLINE_HEADER: error.messages}) from error
