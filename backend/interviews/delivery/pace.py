"""Word counts that make the speaking pace comparable between languages."""

import regex

# Chinese and Japanese are written without spaces, and a Korean spacing unit holds a word and its
# particles. They are counted in syllables (morae for Japanese) and converted to words at these
# rates, which docs/interviews.md explains.
SYLLABLES_PER_WORD = {"zh": 1.6, "ja": 2.8, "ko": 2.1}
MORAE_PER_KANJI = 1.8

_HAN = regex.compile(r"\p{Han}")
_HANGUL = regex.compile(r"\p{Hangul}")
# A small vowel or glide shares the mora of the kana before it.
_KANA_MORA = regex.compile(r"(?![ゃゅょぁぃぅぇぉャュョァィゥェォ])[\p{Hiragana}\p{Katakana}ー]")
_WORD_SEPARATOR = regex.compile(r"[\s\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}ー—…]+|\.\.\.")
_LETTER_OR_DIGIT = regex.compile(r"[\p{L}\p{N}]")


def count_words(transcript: str, language: str) -> float:
    """Return the number of spoken words, or its equivalent for Chinese, Japanese and Korean."""
    tokens = _WORD_SEPARATOR.split(transcript)
    word_count = sum(1 for token in tokens if _LETTER_OR_DIGIT.search(token))
    han_count = len(_HAN.findall(transcript))
    if language == "ja":
        han_word_count = han_count * MORAE_PER_KANJI / SYLLABLES_PER_WORD["ja"]
    else:
        han_word_count = han_count / SYLLABLES_PER_WORD["zh"]
    kana_word_count = len(_KANA_MORA.findall(transcript)) / SYLLABLES_PER_WORD["ja"]
    hangul_word_count = len(_HANGUL.findall(transcript)) / SYLLABLES_PER_WORD["ko"]
    return word_count + han_word_count + kana_word_count + hangul_word_count
