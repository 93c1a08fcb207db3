import signal
import sys
from pathlib import Path

import click
from flask.cli import ScriptInfo, pass_script_info

from tepore.consumer.device_consumer import DeviceConsumer

# With Python's default of 5 ms, an ack would wait that long for the interpreter after each of its
# SQL statements while the other thread works on a telemetry batch.
THREAD_SWITCH_INTERVAL_SECONDS = 0.0001


@click.command("consume")
@click.option(
    "--ready-file",
    type=click.Path(dir_okay=False, path_type=Path),
    help="File to create once the consumer is connected to the broker.",
)
@pass_script_info
def command(script_info: ScriptInfo, ready_file: Path | None) -> None:
    """Process the acks and telemetry that devices publish, until SIGTERM or SIGINT."""
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    consumer = DeviceConsumer(script_info.load_app())
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_: consumer.request_stop())
    consumer.run_until_stopped(on_connected=ready_file.touch if ready_file else None)
