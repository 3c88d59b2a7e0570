"""The searchable form of skill labels, and the checks that a stem match must also pass."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from os.path import commonprefix

from ats.keywords.phrases import PhraseTable, Span
from ats.keywords.skills import Skill, load_skills
from ats.keywords.stemming import LATIN_ALGORITHMS, stem_tokens
from ats.keywords.tokenizer import HANGUL, KATAKANA, Tokens, tokenize

MAX_ENDING_LENGTH = 3
MIN_JOINED_LABEL_LENGTH = 5

_VERB_ENDINGS = ("ed", "ing", "ate", "ates", "ize", "ise", "shoot")
_ACTIVITY_ENDINGS = ("ing", "ion")
# A label this short also occurs inside unrelated words, so it must start its word.
_SHORT_LABEL_INSIDE_WORD = re.compile(f"[{HANGUL}]{{2,3}}|[{KATAKANA}]{{2,5}}")


@dataclass(frozen=True, eq=False, slots=True)
class Label:
    skill: Skill
    text: str
    language: str
    first_word: str  # Normalized.
    is_ambiguous: bool
    has_punctuation: bool


Mention = Span[Label]


@cache
def load_label_table(language: str) -> PhraseTable[Label]:
    return PhraseTable(
        entry
        for skill in load_skills().values()
        for text in skill.labels.get(language, ())
        for entry in _create_entries(skill, text, language)
    )


def find_label_spans(tokens: Tokens, stems: list[str], language: str) -> list[Mention]:
    """Return the occurrences of the labels of language, exact spellings before inflected ones."""
    spans = load_label_table(language).find_spans(stems)
    return sorted(
        (span for span in spans if _is_label_form(tokens, span)),
        key=lambda span: tokens.normalized_words[span.start] != span.value.first_word,
    )


def _create_entries(skill: Skill, text: str, language: str) -> Iterator[tuple[list[str], Label]]:
    """Yield the label, and its joined spelling (NodeJS, PowerBI, frontend) where one is usual."""
    tokens = tokenize(text)
    word_count = len(tokens.words)
    label = Label(
        skill=skill,
        text=text,
        language=language,
        first_word=tokens.normalized_words[0],
        is_ambiguous=text in skill.ambiguous_labels,
        has_punctuation=not all(map(tokens.continues_phrase, range(1, word_count))),
    )
    yield stem_tokens(tokens, language), label
    joined_text = "".join(tokens.words)
    is_joinable = word_count == 2 and joined_text.isascii() and joined_text.isalnum()
    is_distinctive = len(joined_text) >= MIN_JOINED_LABEL_LENGTH and not label.is_ambiguous
    if is_joinable and is_distinctive and (skill.is_proper_name or " " not in text):
        yield from _create_entries(skill, joined_text, language)


def _is_label_form(tokens: Tokens, span: Mention) -> bool:
    start, end, label = span
    if _starts_inside_word(tokens, span):
        return False
    if end - start == 1:
        return _is_inflection(tokens.normalized_words[start], label)
    return label.has_punctuation or all(map(tokens.continues_phrase, range(start + 1, end)))


def _starts_inside_word(tokens: Tokens, span: Mention) -> bool:
    if span.value.language not in ("ja", "ko") or span.start == 0:
        return False
    return bool(_SHORT_LABEL_INSIDE_WORD.fullmatch(tokens.get_text(span.start - 1, span.end)))


def _is_inflection(word: str, label: Label) -> bool:
    """Reject a word that only shares its stem with a one-word label: market is not marketing."""
    label_word = label.first_word
    if word == label_word or label.language not in LATIN_ALGORITHMS:
        return True
    if label.text.isupper():
        return word == f"{label_word}s"
    if label.skill.is_proper_name:
        return False
    if label.language != "en":
        prefix_length = len(commonprefix([word, label_word]))
        return max(len(word), len(label_word) + 1) - prefix_length <= MAX_ENDING_LENGTH
    is_verb_form = label_word.endswith(_ACTIVITY_ENDINGS) and word.endswith(_VERB_ENDINGS)
    return is_verb_form or word in (f"{label_word}s", f"{label_word[:-1]}ies")
