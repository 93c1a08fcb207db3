import json
import re
from pathlib import Path

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def test_every_pattern_has_anchors_that_javascript_reads():
    patterns = map(json.loads, re.findall(r'"pattern": (".*")', OPENAPI_PATH.read_text()))

    assert [each for each in patterns if not re.fullmatch(r"\^.*\$(\(\?!\\n\))?", each)] == []
