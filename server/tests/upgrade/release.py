"""Data that release 1.0.0 wrote, and what that release read from it. Never edit those files."""

import json
from datetime import datetime
from pathlib import Path

RELEASE_DIRECTORY = Path(__file__).parent / "release_1_0_0"
DATABASE_REVISION = "0004"

EXPECTED = json.loads((RELEASE_DIRECTORY / "expected.json").read_text())
WRITTEN_AT = datetime.fromisoformat(EXPECTED["now"])
# One for each of the following 24 hours. A thermostat's "setpoints" are at these instants.
INSTANTS = [datetime.fromisoformat(instant) for instant in EXPECTED["instants"]]


def get_expected_values(key):
    return {name: values[key] for name, values in EXPECTED["thermostats"].items()}
