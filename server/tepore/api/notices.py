"""The caller's notices."""

from collections.abc import Sequence
from uuid import UUID

from tepore.api.access import get_current_session
from tepore.api.blueprint import ApiBlueprint
from tepore.models import Notice
from tepore.schemas.notices import NoticeSchema
from tepore.services.notifications import notices

blueprint = ApiBlueprint("notices", __name__)


@blueprint.declare_route("GET", "/notices", response=NoticeSchema(many=True), autocommit=True)
def list_notices() -> Sequence[Notice]:
    """List the notices that the caller has not dismissed, newest first."""
    return notices.list_notices(get_current_session().user_id)


@blueprint.declare_route("DELETE", "/notices/<uuid:notice_id>")
def dismiss_notice(notice_id: UUID) -> None:
    """Dismiss a notice on all the caller's phones. An unknown id changes nothing."""
    notices.dismiss_notice(get_current_session().user_id, notice_id)
