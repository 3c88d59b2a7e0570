"""Selects the words of a CV that can be spelling errors."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass

import regex

from ats.document import Cv, LineKind, SectionKind
from ats.scoring.formatting.content import TEMPLATE_TEXT

# These hold names, addresses and cited titles.
UNCHECKED_SECTION_KINDS = {SectionKind.REFERENCES, SectionKind.PUBLICATIONS}
PROSE_SECTION_KINDS = {
    SectionKind.SUMMARY,
    SectionKind.EXPERIENCE,
    SectionKind.PROJECTS,
    SectionKind.VOLUNTEERING,
}
# A run of letters of one script, with any invisible characters that a word processor left in it.
WORD = regex.compile(
    r"\p{Latin}[\p{Latin}\p{M}\u00ad\u200b]*|\p{Cyrillic}[\p{Cyrillic}\p{M}\u00ad]*"
    r"|[\u0621-\u065f]+|[\u0900-\u0963][\u0900-\u0963\u200c\u200d]*|\p{Hangul}+"
)
# URLs, e-mail addresses, handles, file names, identifiers, words with digits, and
# contractions with n't.
CODE = re.compile(
    r"(?<![!-~])[!-~]*(?:[@_\\#=]|://|[A-Za-z][.\d][A-Za-z\d]|\d[A-Za-z]|[A-Za-z]\d|n['’]t)[!-~]*"
)
IGNORED_CHARACTERS = re.compile(r"[\u00ad\u200b-\u200d\u0640\u064b-\u065f]")
CHUNK = re.compile(r"\S{1,200}")
# The full stop of "Dr." or "Prof." starts no sentence.
SENTENCE_START = re.compile(r"(?:^\W*|[^\sA-Z]{4}[.!?]\s+)$")
MAX_SENTENCE_GAP_LENGTH = 8
# What follows a name at the start of a sentence: "Finly: a budget app", "Finly's users".
NAME_SUFFIX = re.compile(r"[:('’]| [(|–—-]")
MAX_WORD_LENGTH = 40
GERMAN_DETERMINER = re.compile(
    r"\b(?:d(?:e[mnrs]|ie|as)|[km]?ein(?:e[mnrs]?)?|zu[mr]|im|beim|\d+) $"
)


@dataclass(frozen=True)
class Passage:
    id: str  # A line id, or a section id for a heading.
    text: str
    is_prose: bool
    is_contact: bool = False
    language: str = "en"


@dataclass(frozen=True)
class Word:
    text: str
    normalized: str
    start: int
    may_be_name: bool


def list_passages(cv: Cv) -> list[Passage]:
    passages = []
    for section in cv.sections:
        passages.append(Passage(section.id, section.heading, is_prose=False))
        if section.kind in UNCHECKED_SECTION_KINDS:
            continue
        passages += [
            Passage(
                line.id,
                line.text,
                is_prose=section.kind in PROSE_SECTION_KINDS and line.kind != LineKind.ENTRY,
                is_contact=section.kind == SectionKind.CONTACT,
                language=cv.language,
            )
            for line in section.items
            if line.kind != LineKind.NAME and not TEMPLATE_TEXT.search(line.text)
        ]
    return passages


def normalize_word(text: str) -> str:
    if text.isascii():
        return text.lower()
    return IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKC", text)).lower()


def collect_words(text: str) -> set[str]:
    return {normalize_word(word) for word in WORD.findall(text)}


def iterate_words(passage: Passage, common_words: frozenset[str]) -> Iterator[Word]:
    """Yield the words of passage, without common_words, code, acronyms and mixed-case names."""
    for chunk in CHUNK.finditer(passage.text):
        if chunk[0].rstrip(",.").lower() in common_words:
            continue
        text = CODE.sub(lambda code: " " * len(code[0]), chunk[0])
        for match in WORD.finditer(text):
            word, start = match[0], chunk.start() + match.start()
            if len(word) <= MAX_WORD_LENGTH and word[1:] == word[1:].lower():
                yield Word(word, normalize_word(word), start, _may_be_name(word, start, passage))


def _may_be_name(word: str, start: int, passage: Passage) -> bool:
    if word.islower():
        return passage.is_contact  # A user name.
    if not passage.is_prose:
        return True
    if not word[0].isupper():  # The script has no capitals.
        return False
    if NAME_SUFFIX.match(passage.text, start + len(word)):
        return True
    if passage.language == "de" and _is_german_noun(word, start, passage.text):
        return False
    return not SENTENCE_START.search(passage.text, max(0, start - MAX_SENTENCE_GAP_LENGTH), start)


def _is_german_noun(word: str, start: int, text: str) -> bool:
    """A noun follows an article or a number. A name there continues, as in "der Hofer AG"."""
    continues = text[start + len(word) :].lstrip(" -&")[:1].isupper()
    determiner = GERMAN_DETERMINER.search(text, max(0, start - MAX_SENTENCE_GAP_LENGTH), start)
    return determiner is not None and not continues
