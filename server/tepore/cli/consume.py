import click


@click.command("consume")
def command() -> None:
    """Process the messages that devices publish."""
