"""Heuristic detection of proper names, such as employers and clients."""

from functools import cache

import regex

from ai.facts.lexicon import compile_pattern, load_lexicon

WORD_TAIL = r"[\p{Latin}\p{Cyrillic}\d&]"
CAPITALIZED_WORD = rf"(?<!{WORD_TAIL})\p{{Lu}}{WORD_TAIL}++"
NAME = rf"{CAPITALIZED_WORD}(?: {CAPITALIZED_WORD}){{0,4}}"
LEGAL_FORM = r"Inc|Ltd|LLC|LLP|PLC|Corp|GmbH|AG|KG|SARL|Ltda|S\.A|S\.L"
# A letter's greeting or closing phrase: a short first or last line that is not a sentence.
SALUTATION_PATTERN = regex.compile(r"\A[^\n]{1,60}[,:!]\n|\n[^\n]{1,60},\Z")
WORD_PATTERN = regex.compile(r"[\p{L}\p{M}\d]+")
# Russian names decline: "Сбербанк" becomes "в Сбербанке".
CASE_ENDING_PATTERN = regex.compile(r"(?<=\p{Cyrillic}{4})\p{Cyrillic}{1,2}$")


def find_names(text: str, language: str) -> list[str]:
    body = SALUTATION_PATTERN.sub("", text)
    return [match[0] for match in _build_name_pattern(language).finditer(body)]


def is_name_supported(name: str, casefolded_source: str, language: str) -> bool:
    """Return whether each word of name is a common word or starts a word of the source."""
    common_word_pattern = compile_pattern(load_lexicon(language).common_word)
    return all(
        common_word_pattern.fullmatch(word) or _contains_stem(casefolded_source, word)
        for word in WORD_PATTERN.findall(name)
    )


def _contains_stem(casefolded_source: str, word: str) -> bool:
    stem = CASE_ENDING_PATTERN.sub("", word.casefold())
    return regex.search(rf"(?<!\p{{Latin}}){regex.escape(stem)}", casefolded_source) is not None


@cache
def _build_name_pattern(language: str) -> regex.Pattern[str]:
    lexicon = load_lexicon(language)
    alternatives = [
        rf"{CAPITALIZED_WORD},? (?:{LEGAL_FORM})\b",
        rf"(?<=\b(?i:{lexicon.employer_cue}) ){NAME}",
        lexicon.organization,
    ]
    if not lexicon.has_capitalized_nouns:
        # Any capitalized word that neither starts a sentence nor is an acronym such as "KPIs".
        alternatives.append(rf"(?=\p{{Lu}}\p{{Ll}})(?<!(?:^|[.!?:\n])\W{{0,4}}){NAME}")
    return regex.compile("|".join(alternatives))
