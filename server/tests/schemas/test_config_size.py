from uuid import uuid4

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
WHOLE_SECOND = parse_time("12:00")
INSTANT = WHOLE_SECOND.replace(microsecond=999_999)


def test_largest_config_fits_the_receive_buffer():
    setback = Override(uuid4(), OverrideKind.SETBACK, WHOLE_SECOND, WHOLE_SECOND, 20.5)
    # A turn of the dial adds one to a full list.
    overrides = (setback,) * (MAX_OVERRIDE_COUNT + 1)
    config = build_config(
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
    message = ConfigMessage(MAX_CONFIG_VERSION, config, INSTANT, TimeReply(INSTANT, INSTANT))

    assert len(CONFIG_CODEC.encode_message(message)) <= MAX_CONFIG_BYTES
