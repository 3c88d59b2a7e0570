"""The spelling score."""

from collections.abc import Sequence
from itertools import islice

from ats.document import Cv, LineKind
from ats.keywords import Keyword, get_catalog_words
from ats.language import SUPPORTED_LANGUAGES
from ats.scoring.findings import Finding, SectionResult
from ats.scoring.messages import Message, MessageKey
from ats.scoring.report import Replacement
from ats.scoring.spelling.checker import (
    SCRIPT_BY_LANGUAGE,
    Misspelling,
    SpellChecker,
    load_dictionary,
)
from ats.scoring.spelling.korean import load_korean_spell_checker
from ats.scoring.spelling.words import Passage, collect_words, list_passages

MISSPELLING_POINTS = 15
MAX_MISSPELLING_COUNT = 200
LATIN_ONLY_LANGUAGES = ("zh", "ja")


def load_spell_checkers() -> None:
    for language in SCRIPT_BY_LANGUAGE:
        load_dictionary(language)
    load_korean_spell_checker()
    get_catalog_words()


def check_spelling(cv: Cv, keywords: Sequence[Keyword]) -> SectionResult:
    if cv.language not in SUPPORTED_LANGUAGES:
        return SectionResult(notices=[Message(MessageKey.UNSUPPORTED_LANGUAGE)])
    names = [line.text for _, line in cv.iterate_lines() if line.kind == LineKind.NAME]
    terms = [keyword.term for keyword in keywords]
    checker = SpellChecker(cv.language, accepted_words=collect_words(" ".join(names + terms)))
    findings = (
        _create_finding(passage, misspelling)
        for passage in list_passages(cv)
        for misspelling in checker.find_misspellings(passage)
    )
    result = SectionResult()
    result.add_check(MessageKey.PASSED_SPELLING, list(islice(findings, MAX_MISSPELLING_COUNT)))
    if cv.language in LATIN_ONLY_LANGUAGES:
        result.notices.append(Message(MessageKey.LATIN_SPELLING_ONLY))
    return result


def _create_finding(passage: Passage, misspelling: Misspelling) -> Finding:
    message = Message(
        MessageKey.MISSPELLED_WORD,
        {"word": misspelling.word.text, "correction": misspelling.correction},
    )
    replacement = _create_replacement(passage.text, misspelling)
    return Finding(MISSPELLING_POINTS, message, passage.id, replacement)


def _create_replacement(text: str, misspelling: Misspelling) -> Replacement:
    word = misspelling.word
    if text.index(word.text) == word.start:
        return Replacement(word.text, misspelling.correction)
    # The adjacent characters keep the replacement out of an earlier word: "sadness adn joy".
    end = word.start + len(word.text)
    before, after = text[word.start - 1], text[end : end + 1]
    return Replacement(before + word.text + after, before + misspelling.correction + after)
