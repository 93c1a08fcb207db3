from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from marshmallow import fields, post_load

from tepore.schemas.base import ExtensibleSchema
from tepore.schemas.bridge_messages import LayoutMessage, LayoutMessageSchema, ZigbeeId
from tepore.schemas.device_messages import JsonCodec
from tepore.schemas.fields import StrictBoolean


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
