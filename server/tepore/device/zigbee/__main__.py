from tepore.device.zigbee.cli import command_line

command_line()
