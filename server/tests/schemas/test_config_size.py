from uuid import uuid4

from tepore.device.device_clock import StoredTime
from tepore.device.duty_cycle import DUTY_HISTORY_CODEC, HOUR_COUNT, DutyHistory
from tepore.device.room.warm_up_model import MAX_RECORD_COUNT, WarmUpRecord
from tepore.device.state_store import STATE_CODEC, DeviceState
from tepore.domain.dial_turns import DialTurn
from tepore.domain.holiday import Holiday, HolidayAction
from tepore.domain.override_changes import MAX_OVERRIDE_COUNT
from tepore.domain.program import BandPeriod
from tepore.domain.thermostat_config import (
    BandExtension,
    Override,
    OverrideKind,
    StoredMode,
)
from tepore.schemas.device_messages import (
    CONFIG_CODEC,
    MAX_CONFIG_VERSION,
    ConfigMessage,
    TimeReply,
)
from tests.support.configs import build_config, build_program, parse_time

MAX_CONFIG_BYTES = 4096
MAX_STORAGE_BYTES = 8192
WHOLE_SECOND = parse_time("12:00")
INSTANT = WHOLE_SECOND.replace(microsecond=999_999)


def build_largest_config():
    setback = Override(uuid4(), OverrideKind.SETBACK, WHOLE_SECOND, WHOLE_SECOND, 20.5)
    # A turn of the dial adds one to a full list.
    overrides = (setback,) * (MAX_OVERRIDE_COUNT + 1)
    return build_config(
        time_zone="America/Argentina/ComodRivadavia",
        powered=False,
        mode=StoredMode.TEMP_MANUAL,
        mode_changed_at=INSTANT,
        manual_change_at=INSTANT,
        manual_setpoint_c=20.5,
        manual_from=INSTANT,
        manual_until=INSTANT,
        extension=BandExtension(BandPeriod(5, 20.5, WHOLE_SECOND, WHOLE_SECOND), WHOLE_SECOND),
        holiday=Holiday(INSTANT, INSTANT, HolidayAction.ANTIFREEZE, 10.0),
        geo_away_since=INSTANT,
        heat_now_at=INSTANT,
        reset_at=INSTANT,
        offset_c=-3.5,
        program=build_program({f"{hour:02}:00": 20.5 for hour in range(6)}),
        overrides=overrides,
    )


def test_largest_config_fits_the_receive_buffer():
    config = build_largest_config()
    message = ConfigMessage(MAX_CONFIG_VERSION, config, INSTANT, TimeReply(INSTANT, INSTANT))

    assert len(CONFIG_CODEC.encode_message(message)) <= MAX_CONFIG_BYTES


def test_largest_state_fits_the_storage():
    state = DeviceState(
        MAX_CONFIG_VERSION,
        build_largest_config(),
        DialTurn(20.5, INSTANT, INSTANT),
        stored_time=StoredTime(INSTANT, INSTANT),
        warm_ups=[WarmUpRecord(10.25, 1000.5, (0.125, 0.125, 0.125))] * MAX_RECORD_COUNT,
    )
    duty_history = DutyHistory((0.125,) * HOUR_COUNT)

    stored_bytes = STATE_CODEC.encode_message(state) + DUTY_HISTORY_CODEC.encode_message(
        duty_history
    )

    assert len(stored_bytes) <= MAX_STORAGE_BYTES
