"""Subcommands of `flask --app tepore.app`."""

from flask import Flask

from tepore.cli import consume, devices


def register_commands(app: Flask) -> None:
    app.cli.add_command(consume.run_consumer)
    app.cli.add_command(devices.command_group)
