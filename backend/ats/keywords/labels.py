"""The searchable form of skill labels, and the checks that a stem match must also pass."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from ats.keywords.inflections import ARABIC_ARTICLE, is_inflection, is_same_noun
from ats.keywords.phrases import PhraseTable, Span
from ats.keywords.skills import Skill, load_skills
from ats.keywords.stemming import LATIN_ALGORITHMS, join_stems, stem_tokens
from ats.keywords.tokenizer import HANGUL, KATAKANA, Tokens, tokenize

MIN_JOINED_LABEL_LENGTH = 5

_ARTICLES_AFTER_DE = {"es": ("la", "las", "los"), "fr": ("l", "la")}
_ARABIC_CLITICS = ("و", "ب", "ل", "ك", "ف", "وب", "ول")
# A label this short also occurs inside unrelated words, so it must start its word.
_SHORT_LABEL_INSIDE_WORD = re.compile(f"[{HANGUL}]{{2,3}}|[{KATAKANA}]{{2,5}}")


@dataclass(frozen=True, eq=False, slots=True)
class Label:
    skill: Skill
    text: str
    language: str
    words: tuple[str, ...]  # Normalized.
    is_ambiguous: bool
    has_punctuation: bool

    @property
    def is_case_sensitive(self) -> bool:
        return self.skill.is_proper_name or self.text.isupper()


Mention = Span[Label]


@cache
def load_label_table(language: str) -> PhraseTable[Label]:
    return PhraseTable(
        entry
        for skill in load_skills().values()
        for text in skill.labels.get(language, ())
        for entry in _create_entries(skill, text, language)
    )


def find_label_spans(tokens: Tokens, stems: str, language: str) -> list[Mention]:
    """Return the occurrences of the labels of language, exact spellings before inflected ones."""
    spans = load_label_table(language).find_spans(stems)
    return sorted(
        (span for span in spans if _is_label_form(tokens, span)),
        key=lambda span: tokens.normalized_words[span.start] != span.value.words[0],
    )


def get_mention_term(tokens: Tokens, mention: Mention) -> str:
    """Return mention as written, without an attached Arabic conjunction or preposition."""
    start, end, label = mention
    term = tokens.get_text(start, end)
    if label.language == "de" and tokens.separators[end] == "- ":
        return label.text  # The text has only the first part of the compound.
    if label.language == "ar":
        label_word = label.words[0].removeprefix(ARABIC_ARTICLE)
        prefix = tokens.normalized_words[start].removesuffix(label_word)
        if (clitics := prefix.removesuffix(ARABIC_ARTICLE)) in _ARABIC_CLITICS:
            return term.removeprefix(clitics)
    return term


def _create_entries(skill: Skill, text: str, language: str) -> Iterator[tuple[str, Label]]:
    """Yield the label, and its joined spelling (NodeJS, PowerBI, frontend) where one is usual."""
    tokens = tokenize(text)
    word_count = len(tokens.words)
    label = Label(
        skill=skill,
        text=text,
        language=language,
        words=tuple(tokens.normalized_words),
        is_ambiguous=text in skill.ambiguous_labels,
        has_punctuation=not tokens.is_phrase(0, word_count),
    )
    for stems in _vary_article(stem_tokens(tokens, language), language):
        yield join_stems(stems), label
    joined_text = "".join(tokens.words)
    is_separated = word_count == 2 and joined_text != text
    is_joinable = is_separated and joined_text.isascii() and joined_text.isalnum()
    is_distinctive = len(joined_text) >= MIN_JOINED_LABEL_LENGTH and not label.is_ambiguous
    if is_joinable and is_distinctive and (skill.is_proper_name or "-" in text):
        yield from _create_entries(skill, joined_text, language)


def _vary_article(stems: list[str], language: str) -> list[list[str]]:
    """Return stems with each article, and none, after "de": gestion de (la) paie."""
    articles = _ARTICLES_AFTER_DE.get(language, ())
    if not articles or "de" not in stems[:-1]:
        return [stems]
    index = stems.index("de") + 1
    head, tail = stems[:index], stems[index + (stems[index] in articles) :]
    return [head + tail, *([*head, article, *tail] for article in articles)]


def _is_label_form(tokens: Tokens, span: Mention) -> bool:
    start, end, label = span
    if end - start > 1:
        is_phrase = label.has_punctuation or tokens.is_phrase(start, end)
        if not is_phrase or _starts_inside_word(tokens, span):
            return False
    words = tuple(tokens.normalized_words[start:end])
    return words == label.words or _is_inflected_form(words, label)


def _starts_inside_word(tokens: Tokens, span: Mention) -> bool:
    """Detect "time study" in "full-time study", and a short label inside a longer CJK word."""
    start, end, label = span
    separator = tokens.separators[start] if start else " "
    if separator == "-" and label.language == "en" and not label.is_case_sensitive:
        return tokens.get_text(start - 1, start + 1).islower()
    if separator == "" and label.language in ("ja", "ko"):
        return bool(_SHORT_LABEL_INSIDE_WORD.fullmatch("".join(tokens.words[start - 1 : end])))
    return False


def _is_inflected_form(words: tuple[str, ...], label: Label) -> bool:
    if label.language in LATIN_ALGORITHMS and label.is_ambiguous and len(words) == 1:
        return False
    if label.text.isupper():
        return words[-1] == f"{label.words[-1]}s"
    if label.language == "en" and label.skill.is_proper_name:
        is_singular_of_name = f"{words[0]}s" == label.words[0]  # A panda is not pandas.
        return all(map(is_same_noun, words, label.words)) and not is_singular_of_name
    if len(words) > 1 and (label.language != "en" or label.words[0].endswith("ing")):
        return True
    # The first word decides between product management and production management.
    return is_inflection(words[0], label.words[0], label.language)
