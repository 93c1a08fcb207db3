from tepore.device.zigbee.cli import run_cli

run_cli()
