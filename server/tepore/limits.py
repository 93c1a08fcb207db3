"""Upper bounds on stored data and request size. Request rates are settings: see `config`."""

MAX_BODY_BYTES = 64 * 1024
MAX_HOMES_PER_USER = 20
MAX_THERMOSTATS_PER_HOME = 100
MAX_VALVES_PER_ROOM = 10
MAX_CONTACTS_PER_ROOM = 10
MAX_MEMBERS_PER_HOME = 20
MAX_PENDING_INVITES_PER_HOME = 20
