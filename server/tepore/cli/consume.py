import signal
import sys

import click
from flask.cli import ScriptInfo, pass_script_info

from tepore.consumer.device_consumer import DeviceConsumer

# With Python's default of 5 ms, an ack would wait that long for the interpreter after each of its
# SQL statements while the other thread works on a telemetry batch.
THREAD_SWITCH_INTERVAL_SECONDS = 0.0001


@click.command("consume")
@pass_script_info
def command(script_info: ScriptInfo) -> None:
    """Process the acks and telemetry that devices publish, until SIGTERM or SIGINT."""
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    consumer = DeviceConsumer(script_info.load_app())
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_: consumer.request_stop())
    consumer.run_until_stopped(on_connected=lambda: click.echo("Consumer connected"))
