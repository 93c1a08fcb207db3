import pytest

from tepore.domain.program import DEFAULT_PROGRAM
from tepore.schemas.base import flatten_messages
from tepore.schemas.program import ProgramSchema


@pytest.fixture
def program():
    return ProgramSchema().dump(DEFAULT_PROGRAM)


def get_errors(program):
    return dict(flatten_messages(ProgramSchema().validate(program)))


def test_days_are_accepted_in_any_order(program):
    program["days"].reverse()

    assert ProgramSchema().load(program) == DEFAULT_PROGRAM


@pytest.mark.parametrize(
    ("band_index", "key", "value"),
    [
        (0, "start", "00:15"),
        (1, "start", "06:20"),
        (2, "start", "06:30"),
        (3, "start", "24:00"),
        (3, "start", "17:00:00"),
        (1, "setpointC", 35.5),
        (1, "setpointC", 20.3),
    ],
)
def test_invalid_band_error_names_the_day_and_field(program, band_index, key, value):
    program["days"][2]["bands"][band_index][key] = value

    [(path, [message])] = get_errors(program).items()

    assert path == f"days.2.bands.{band_index}.{key}"
    assert message.startswith("Wednesday: ")


def test_wrong_band_count_names_the_day(program):
    program["days"][6]["bands"].pop()

    assert get_errors(program) == {"days.6.bands": ["Sunday: Must have exactly 4 bands."]}


def test_repeated_and_missing_days_are_named(program):
    program["days"][1]["weekday"] = 0

    assert get_errors(program) == {
        "days": ["Monday: weekday 0 is repeated.", "Tuesday: weekday 1 is missing."]
    }


def test_oversized_list_gets_a_single_error(program):
    program["days"] = [{}] * 10_000

    assert get_errors(program) == {"days": ["Must have at most 7 items, not 10000."]}
