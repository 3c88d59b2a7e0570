import json
import re
from pathlib import Path

from hypothesis import given, settings

from ats.scoring import MessageKey
from ats.tests.scoring.factories import create_report
from ats.tests.scoring.strategies import arbitrary_cvs, faulty_cvs

LOCALE_PATH = Path(__file__).parents[4] / "frontend/src/locales/en/fixes.json"
TEXT_BY_KEY = json.loads(LOCALE_PATH.read_text("utf-8"))


def test_app_has_a_text_for_each_key_and_no_other():
    assert {re.sub("_(one|other)$", "", key) for key in TEXT_BY_KEY} == set(MessageKey)


@settings(derandomize=True, deadline=None, max_examples=60)
@given(faulty_cvs | arbitrary_cvs)
def test_fix_supplies_every_placeholder_of_its_text(cv):
    for message in (fix.message for fix in create_report(cv).fixes):
        text = TEXT_BY_KEY[f"{message.key}_other" if "count" in message.params else message.key]

        assert set(re.findall(r"{{(\w+)}}", text)) <= set(message.params)
