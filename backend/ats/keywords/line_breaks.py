"""Repair of a post whose lines were joined without spaces when it was copied from a web page."""

import re
from collections.abc import Iterator

from ats.keywords.skills import get_catalog_words
from ats.word_ranks import is_common_word

MIN_JOIN_COUNT = 3
MIN_WORD_LENGTH = 3

_LOWER = "[a-zß-öø-ÿа-яё]"
_UPPER = "[A-ZÀ-ÖØ-ÞА-ЯЁ]"
# Product names rarely have these forms: "tasksPrepare", "tasks.Prepare", "BuchhaltungErstellung".
_CERTAIN_JOIN = re.compile(rf" (?:{_LOWER}{{4,}}+|{_UPPER}{_LOWER}{{8,}}+)[.:;)]?{_UPPER}{_LOWER}")
_PUNCTUATION_JOIN = re.compile(rf"(?<=[.:;!?)])(?={_UPPER}{_LOWER})(?!(?:Net|Js)(?!{_LOWER}))")
_NUMBER_JOIN = re.compile(rf"(?<={_LOWER}{{5}})(?=\d)")
_CASE_CHANGE = re.compile(rf"(?<={_LOWER})(?={_UPPER})|(?<=[\w+#])(?={_UPPER}{_LOWER}{{2}})")
_WORD = re.compile(r"[\w+#]+")


def restore_line_breaks(text: str) -> str:
    """Return text with a line break at each join, if it has at least MIN_JOIN_COUNT joins."""
    if len(_CERTAIN_JOIN.findall(text)) < MIN_JOIN_COUNT:
        return text
    text = _NUMBER_JOIN.sub("\n", _PUNCTUATION_JOIN.sub("\n", text))
    return _WORD.sub(lambda match: "\n".join(_split_joined_words(match[0])), text)


def _split_joined_words(joined_words: str) -> Iterator[str]:
    """Split "JavaScriptExperience" once, and keep an unknown name such as FlowLogix whole."""
    word, *parts = _CASE_CHANGE.split(joined_words)
    for part in parts:
        if _is_join(word, part):
            yield word
            word = part
        else:
            word += part
    yield word


def _is_join(left: str, right: str) -> bool:
    is_word = len(left) >= MIN_WORD_LENGTH or (left.istitle() and _is_catalog_word(left))
    if not is_word or _is_catalog_word(left + right):
        return False
    return left.islower() or _is_catalog_word(right) or is_common_word(right)


def _is_catalog_word(word: str) -> bool:
    return word.casefold() in get_catalog_words()
