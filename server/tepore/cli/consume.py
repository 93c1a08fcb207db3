import signal
from pathlib import Path

import click
from flask.cli import ScriptInfo, pass_script_info

from tepore.consumer.ack_consumer import AckConsumer
from tepore.consumer.inventory_consumer import InventoryConsumer
from tepore.consumer.telemetry_consumer import TelemetryConsumer
from tepore.garbage_collection import tune_garbage_collector

# A process each: in a shared one, an ack waits for the interpreter lock behind a telemetry batch.
CONSUMER_CLASSES: dict[str, type[AckConsumer | TelemetryConsumer | InventoryConsumer]] = {
    "ack": AckConsumer,
    "telemetry": TelemetryConsumer,
    "inventory": InventoryConsumer,
}


@click.command("consume")
@click.argument("topic_kind", type=click.Choice(CONSUMER_CLASSES))
@click.option(
    "--ready-file",
    type=click.Path(dir_okay=False, path_type=Path),
    help="File to create once the consumer is connected to the broker.",
)
@pass_script_info
def run_consumer(script_info: ScriptInfo, topic_kind: str, ready_file: Path | None) -> None:
    """Process one kind of message that devices and bridges publish, until SIGTERM or SIGINT."""
    consumer = CONSUMER_CLASSES[topic_kind](script_info.load_app())
    tune_garbage_collector()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_: consumer.request_stop())
    consumer.run_until_stopped(on_connected=ready_file.touch if ready_file else None)
