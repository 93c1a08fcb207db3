from dev.demo.household import MEMBER_EMAIL
from dev.seed_data import create_household, is_seeded


def test_demo_gives_its_member_rooms_in_every_state(app, sign_in, published_configs):
    assert not is_seeded()

    create_household()

    states = sign_in(MEMBER_EMAIL).get("/homes").json["thermostats"]
    assert is_seeded()
    assert [
        (state["name"], state["mode"], state["online"], state["powered"], len(state["alerts"]))
        for state in states
    ] == [
        ("Living", "auto", True, True, 0),
        ("Bedroom", "auto", True, True, 0),
        ("Bathroom", "permManual", True, True, 0),
        ("Kitchen", "auto", True, True, 0),
        ("Kids", "auto", True, True, 0),
        ("Office", "auto", True, True, 0),
        ("Spare room", "auto", False, True, 0),
        ("Guest room", "holiday", True, True, 0),
        ("Boathouse", "auto", True, False, 1),
    ]
