"""Runs a temporary stack for the end-to-end tests until standard input closes.

Prints the stack's addresses as one line of JSON once it answers.
"""

import json
import sys
from pathlib import Path

import click
import psycopg

from dev.stack.addresses import read_addresses
from dev.stack.server_stack import StackOptions
from dev.stack.temporary_stack import run_temporary_stack


@click.command(help=__doc__)
@click.argument("state_directory", type=click.Path(file_okay=False, exists=True, path_type=Path))
def run_e2e_stack(state_directory: Path) -> None:
    options = StackOptions(allows_browser_preview=True)
    with run_temporary_stack(read_addresses(), state_directory, options) as stack:
        description = {
            "apiUrl": stack.api_url,
            "simulatorUrl": stack.simulator_url,
            "mailDirectory": str(stack.mail_directory),
            "database": _resolve_connection_parameters(stack.addresses.database_url),
            "settings": stack.settings,
        }
        click.echo(json.dumps(description))
        sys.stdin.read()


def _resolve_connection_parameters(database_url: str) -> dict[str, str | int]:
    """Apply libpq's defaults, such as its socket directory, which Node's client does not know."""
    with psycopg.connect(database_url) as connection:
        return {
            "host": connection.info.host,
            "port": connection.info.port,
            "user": connection.info.user,
            "password": connection.info.password,
            "database": connection.info.dbname,
        }


if __name__ == "__main__":
    run_e2e_stack()
