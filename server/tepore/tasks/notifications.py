"""Scheduled work for notifications, by push and by e-mail."""

from datetime import timedelta

from flask import current_app

from tepore.gateways.push_senders import create_push_senders
from tepore.services.notifications.alert_mail import send_due_alert_mail
from tepore.services.notifications.delivery import deliver_due_notifications
from tepore.tasks.overlap import skip_while_running
from tepore.tasks.schedule import Schedule


@skip_while_running
def send_notifications() -> None:
    # Kept between runs, so that connections and access tokens are reused.
    if "push_senders" not in current_app.extensions:
        current_app.extensions["push_senders"] = create_push_senders(current_app.config)
    deliver_due_notifications(current_app.extensions["push_senders"])


SCHEDULE: Schedule = {
    send_notifications: timedelta(seconds=2),
    skip_while_running(send_due_alert_mail): timedelta(seconds=5),
}
