import pytest
from click.testing import CliRunner

from tepore.device.zigbee.cli import command_line


@pytest.mark.parametrize(
    ("arguments", "expected_error"),
    [
        (["zigbee.test"], "URL: Must be a URL"),
        (["mqtts://zigbee.test", "--ca-file", "missing.pem"], "--ca-file: Cannot load"),
    ],
)
def test_list_names_the_wrong_argument(arguments, expected_error):
    result = CliRunner().invoke(command_line, ["list", *arguments])

    assert expected_error in result.stderr
