"""Text length in a unit that is comparable between languages."""

import math
import re

# Thai, Han, kana and their punctuation, which are written without spaces.
UNSPACED_CHARACTER = re.compile(
    r"[\u0e00-\u0e7f\u2e80-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uff9f]"
)
CHARACTERS_PER_UNSPACED_WORD = 2


def count_words(text: str) -> int:
    if text.isascii():
        return len(text.split())
    spaced_text, unspaced_count = UNSPACED_CHARACTER.subn(" ", text)
    return len(spaced_text.split()) + math.ceil(unspaced_count / CHARACTERS_PER_UNSPACED_WORD)
