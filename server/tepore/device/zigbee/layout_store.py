import logging
from collections.abc import Sequence
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, Protocol

from marshmallow import ValidationError, fields, post_load

from tepore.device.state_store import write_file_atomically
from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.bridge_messages import LayoutMessage, LayoutMessageSchema, ZigbeeId
from tepore.schemas.device_messages import JsonCodec
from tepore.schemas.fields import StrictBoolean

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class StoredLayout:
    """What a bridge keeps across a power cut, apart from the state of each room."""

    layout: LayoutMessage = field(default_factory=LayoutMessage)
    released_ids: Sequence[str] = ()
    """The valves and relays that have left the layout, until they have taken their last write."""
    boiler_needs_rest: bool = False


class StoredLayoutSchema(ExtensibleSchema):
    layout = fields.Nested(LayoutMessageSchema, required=True)
    released_ids = fields.List(ZigbeeId())
    boiler_needs_rest = StrictBoolean()

    @post_load
    def build_layout(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        return data | {"layout": LayoutMessage(**data["layout"])}


STORED_LAYOUT_CODEC = JsonCodec(StoredLayout, StoredLayoutSchema())


class LayoutStore(Protocol):
    def load_layout(self) -> StoredLayout: ...

    def save_layout(self, stored: StoredLayout) -> None:
        """Return only once stored is durable."""


class FileLayoutStore:
    def __init__(self, path: Path) -> None:
        self._path = path

    def load_layout(self) -> StoredLayout:
        try:
            return STORED_LAYOUT_CODEC.decode_message(self._path.read_bytes())
        except FileNotFoundError:
            return StoredLayout()
        except ValidationError as error:
            logger.error("Ignoring %s until the server sends a layout: %s", self._path, error)
            return StoredLayout()

    def save_layout(self, stored: StoredLayout) -> None:
        write_file_atomically(self._path, STORED_LAYOUT_CODEC.encode_message(stored))
