from http import HTTPStatus
from uuid import UUID

from tepore.api.access import get_current_session, load_member_home, load_member_thermostat
from tepore.api.blueprint import ApiBlueprint
from tepore.api.deadline import DEADLINE_OPENAPI, read_deadline
from tepore.api.rate_limits import limit_commands_per_user
from tepore.schemas.command_requests import (
    CommandRequestSchema,
    CommandSubmission,
    HomeCommandRequestSchema,
    ProgramRequestSchema,
)
from tepore.schemas.commands import (
    CommandResultSchema,
    CommandSchema,
    HomeCommandPreviewSchema,
    HomeCommandResultSchema,
)
from tepore.services.thermostats import home_commands
from tepore.services.thermostats.commands import (
    CommandResult,
    CommandState,
    get_command_result,
    submit_command,
)

blueprint = ApiBlueprint("commands", __name__)


@blueprint.declare_route(
    "POST",
    "/thermostats/<uuid:thermostat_id>/commands",
    body=CommandRequestSchema,
    response=CommandSchema,
    status=HTTPStatus.ACCEPTED,
    rate_limit=limit_commands_per_user,
    openapi=DEADLINE_OPENAPI,
)
def send_command(thermostat_id: UUID, body: CommandSubmission) -> CommandState:
    """Send a command, which stays pending for up to 15 s. Repeating its id is safe."""
    return submit_command(thermostat_id, get_current_session().user_id, body, read_deadline())


@blueprint.declare_route(
    "PUT",
    "/thermostats/<uuid:thermostat_id>/program",
    body=ProgramRequestSchema,
    response=CommandSchema,
    status=HTTPStatus.ACCEPTED,
    rate_limit=limit_commands_per_user,
    openapi=DEADLINE_OPENAPI,
)
def save_program(thermostat_id: UUID, body: CommandSubmission) -> CommandState:
    """Replace the weekly program, as a command of kind `program`."""
    return submit_command(thermostat_id, get_current_session().user_id, body, read_deadline())


@blueprint.declare_route(
    "GET",
    "/thermostats/<uuid:thermostat_id>/commands/<uuid:command_id>",
    response=CommandResultSchema,
)
def get_command(thermostat_id: UUID, command_id: UUID) -> CommandResult:
    """Read a command's status together with the thermostat's state."""
    return get_command_result(load_member_thermostat(thermostat_id).id, command_id)


@blueprint.declare_route(
    "POST",
    "/homes/<uuid:home_id>/commands",
    body=HomeCommandRequestSchema,
    response=HomeCommandResultSchema,
    status=HTTPStatus.ACCEPTED,
    rate_limit=limit_commands_per_user,
    openapi=DEADLINE_OPENAPI,
)
def send_home_command(home_id: UUID, body: CommandSubmission) -> dict[str, object]:
    """Send one command to several rooms, with a result for each. Repeating its id is safe."""
    home = load_member_home(home_id)
    user_id = get_current_session().user_id
    return {"results": home_commands.submit_home_command(home.id, user_id, body, read_deadline())}


@blueprint.declare_route(
    "POST",
    "/homes/<uuid:home_id>/command-previews",
    body=HomeCommandRequestSchema,
    response=HomeCommandPreviewSchema,
    autocommit=True,
)
def preview_home_command(home_id: UUID, body: CommandSubmission) -> dict[str, object]:
    """Get what a command would do to each room, without sending it."""
    return {"previews": home_commands.preview_home_command(load_member_home(home_id).id, body)}
