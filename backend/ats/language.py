"""Language identification for CVs and job posts.

Both are full of English product names and job titles, whatever their language. Those are
removed before a statistical model classifies what remains.
"""

import re
from collections import Counter

import py3langid

SUPPORTED_LANGUAGES = ("en", "es", "fr", "de", "pt", "ar", "hi", "zh", "ja", "ko", "ru")
DEFAULT_LANGUAGE = "en"

# Other languages in which CVs are common. Rarer ones would only attract errors on short texts.
OTHER_LANGUAGES = (
    *("it", "nl", "sv", "da", "no", "fi", "pl", "cs", "sk", "hu", "ro", "hr", "sl", "lt", "lv"),
    *("et", "ca", "tr", "id", "vi", "uk", "bg", "sr", "el", "he", "fa", "ur", "bn", "mr", "th"),
)
# Subtracted from a language's log-likelihood, so that weak evidence gives a common language.
PRIOR_PENALTIES = (
    dict.fromkeys(OTHER_LANGUAGES, 20.0)
    | dict.fromkeys(SUPPORTED_LANGUAGES, 5.0)
    | {DEFAULT_LANGUAGE: 0.0}
)

MAX_SAMPLE_WORD_COUNT = 100
MIN_LOWERCASE_WORD_COUNT = 12
MIN_NON_LATIN_SHARE = 0.2
MIN_KANA_SHARE = 0.1
LETTERS_PER_CJK_CHARACTER = 2.5

LATIN_LETTER = re.compile(r"[A-Za-z]+")
SCRIPT_RUN = re.compile(
    r"(?P<kana>[\u3041-\u30fa]+)|(?P<han>[\u3400-\u9fff]+)|(?P<hangul>[\uac00-\ud7af]+)"
    r"|(?P<alphabet>[\u0370-\u0e7f]+)"
)
NON_LATIN_LETTER = re.compile(r"[\u0370-\u0e7f\u3041-\u9fff\uac00-\ud7af]")
ADDRESS_OR_NUMBER = re.compile(r"[@/\d]|\.\w")


def classify_words(words: list[str]) -> str:
    sample = " ".join(words[:: len(words) // MAX_SAMPLE_WORD_COUNT + 1]).lower()
    if not any(map(str.isalpha, sample)):
        return DEFAULT_LANGUAGE
    scores: dict[str, float] = dict(py3langid.rank(sample))
    return max(
        (*SUPPORTED_LANGUAGES, *OTHER_LANGUAGES),
        key=lambda language: scores[language] - PRIOR_PENALTIES[language],
    )


def detect_non_latin_language(text: str) -> str | None:
    """Return the language of the non-Latin words, or None if there are only a few of them."""
    runs = list(SCRIPT_RUN.finditer(text))
    counts: Counter[str | None] = Counter()
    for run in runs:
        counts[run.lastgroup] += len(run[0])
    cjk_count = counts["kana"] + counts["han"] + counts["hangul"]
    weight = max(counts["alphabet"], LETTERS_PER_CJK_CHARACTER * cjk_count)
    if weight <= MIN_NON_LATIN_SHARE * (weight + sum(map(len, LATIN_LETTER.findall(text)))):
        return None
    if weight == counts["alphabet"]:
        return classify_words([run[0] for run in runs])
    if counts["hangul"] > cjk_count / 3:
        return "ko"
    return "ja" if counts["kana"] > MIN_KANA_SHARE * cjk_count else "zh"


def detect_language(text: str) -> str:
    """Return the ISO 639-1 code of the main language of text."""
    if NON_LATIN_LETTER.search(text) and (language := detect_non_latin_language(text)):
        return language
    words = [word for word in text.split() if word.isalpha() or not ADDRESS_OR_NUMBER.search(word)]
    lowercase_words = [word for word in words if word.islower()]
    has_prose = len(lowercase_words) >= MIN_LOWERCASE_WORD_COUNT
    return classify_words(lowercase_words if has_prose else words)
