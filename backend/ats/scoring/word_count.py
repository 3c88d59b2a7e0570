"""Text length in a unit that is comparable between languages."""

import re

UNSPACED_RUN = re.compile(r"[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]+")  # Thai, kana and Han.
CHARACTERS_PER_UNSPACED_WORD = 2


def count_words(text: str) -> int:
    if text.isascii():
        return len(text.split())
    unspaced_length = sum(map(len, UNSPACED_RUN.findall(text)))
    spaced_word_count = len(UNSPACED_RUN.sub("", text).split())
    return spaced_word_count + unspaced_length // CHARACTERS_PER_UNSPACED_WORD
