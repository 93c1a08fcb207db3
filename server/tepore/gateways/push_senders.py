"""Builds a sender for each push platform whose credentials are configured."""

import json
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from tepore.config import ConfigError
from tepore.domain.accounts import PushPlatform
from tepore.gateways.apns import ApnsSender
from tepore.gateways.fcm import FcmSender
from tepore.gateways.push import PushSender

APNS_CREDENTIAL_SETTINGS = ("APNS_KEY_FILE", "APNS_KEY_ID", "APNS_TEAM_ID", "APNS_TOPIC")


def create_push_senders(config: Mapping[str, Any]) -> dict[PushPlatform, PushSender]:
    senders: dict[PushPlatform, PushSender] = {}
    if config["APNS_KEY_FILE"]:
        senders[PushPlatform.IOS] = _create_apns_sender(config)
    if config["FCM_SERVICE_ACCOUNT_FILE"]:
        senders[PushPlatform.ANDROID] = FcmSender(
            url=config["FCM_URL"], service_account_file=config["FCM_SERVICE_ACCOUNT_FILE"]
        )
    return senders


def read_push_app_ids(config: Mapping[str, Any]) -> dict[str, str | None]:
    """Return the APNs topic and the Firebase project id, or None for an unconfigured platform."""
    fcm_path = config["FCM_SERVICE_ACCOUNT_FILE"]
    return {
        "ios": config["APNS_TOPIC"] if config["APNS_KEY_FILE"] else None,
        "android": json.loads(Path(fcm_path).read_bytes())["project_id"] if fcm_path else None,
    }


def _create_apns_sender(config: Mapping[str, Any]) -> ApnsSender:
    missing_names = [name for name in APNS_CREDENTIAL_SETTINGS if not config[name]]
    if missing_names:
        raise ConfigError(f"APNS_KEY_FILE also requires {', '.join(missing_names)}.")
    return ApnsSender(
        url=config["APNS_URL"],
        signing_key=Path(config["APNS_KEY_FILE"]).read_text(encoding="ascii"),
        key_id=config["APNS_KEY_ID"],
        team_id=config["APNS_TEAM_ID"],
        topic=config["APNS_TOPIC"],
    )
