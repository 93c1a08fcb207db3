"""`python -m tepore.cli.write_openapi FILE`, which needs no settings and no running service."""

import json
from typing import TextIO

import click
from flask import Flask

from tepore.api import register_api


@click.command()
@click.argument("output_file", type=click.File("w", encoding="utf-8"))
def write_openapi(output_file: TextIO) -> None:
    """Write the API's OpenAPI document to OUTPUT_FILE, or to standard output for "-"."""
    document = register_api(Flask("tepore")).spec.to_dict()
    click.echo(json.dumps(document, indent=2, ensure_ascii=False), file=output_file)


if __name__ == "__main__":
    write_openapi()
