"""Keeps the messages of a flooding device out of the broker's queue for a consumer.

That queue is shared by all devices and drops what exceeds it, so discarding a flood on receipt
protects nobody. MQTT has no filter that excludes a topic: while a device is blocked, the consumer
subscribes to each of the other devices instead of the wildcard.
"""

import logging
from threading import Event
from time import monotonic
from typing import Any

from flask import Flask

from tepore.gateways.mqtt_subscriber import ANY_SERIAL, DeviceSubscription
from tepore.services.devices.serials import list_serials

logger = logging.getLogger(__name__)

CHECK_INTERVAL_SECONDS = 0.05
# The longest that a device provisioned during a flood goes unheard.
REFRESH_INTERVAL_SECONDS = 2


def isolate_floods(app: Flask, subscription: DeviceSubscription[Any], stop_event: Event) -> None:
    """Keep `subscription` free of blocked devices, until `stop_event` is set."""
    excluded_serials: set[str] = set()
    refresh_at = 0.0
    while not stop_event.wait(CHECK_INTERVAL_SECONDS):
        blocked_serials = subscription.flood_detector.get_blocked_serials()
        if blocked_serials == excluded_serials and monotonic() < refresh_at:
            continue
        excluded_serials, refresh_at = blocked_serials, monotonic() + REFRESH_INTERVAL_SECONDS
        try:
            subscription.subscribe_to_serials(_choose_serials(app, excluded_serials))
        except Exception:
            logger.exception("Cannot exclude the flooding devices %s", sorted(excluded_serials))


def _choose_serials(app: Flask, excluded_serials: set[str]) -> set[str]:
    if not excluded_serials:
        return {ANY_SERIAL}
    with app.app_context():
        return set(list_serials()) - excluded_serials
