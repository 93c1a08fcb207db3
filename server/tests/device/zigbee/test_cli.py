import pytest
from click.testing import CliRunner

from tepore.device.zigbee.cli import run_cli


@pytest.mark.parametrize(
    ("arguments", "expected_error"),
    [
        (["zigbee.test"], "URL: Must be a URL"),
        (["mqtts://zigbee.test", "--ca-file", "missing.pem"], "'--ca-file': Cannot load"),
    ],
)
def test_list_names_the_wrong_argument(arguments, expected_error):
    result = CliRunner().invoke(run_cli, ["list", *arguments])

    assert expected_error in result.stderr
