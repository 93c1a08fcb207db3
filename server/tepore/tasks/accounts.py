"""Scheduled work for accounts and sharing."""

from datetime import timedelta

from tepore.services.accounts.pruning import prune_expired_account_rows
from tepore.services.homes.invite_mail import send_due_invite_mail
from tepore.tasks.overlap import skip_while_running
from tepore.tasks.schedule import Schedule

SCHEDULE: Schedule = {
    skip_while_running(send_due_invite_mail): timedelta(seconds=5),
    prune_expired_account_rows: timedelta(minutes=1),
}
