"""Context rules for labels that are also ordinary words, such as Go, R, IT and Testing."""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from enum import Enum, auto
from itertools import chain, takewhile
from typing import NamedTuple

from ats.keywords.labels import Label, Mention
from ats.keywords.tokenizer import Tokens
from ats.keywords.types import SkillKind
from ats.keywords.vocabulary import Vocabulary
from ats.word_ranks import get_word_rank

NEARBY_WORD_COUNT = 4
MAX_FREQUENT_WORD_RANK = 2_000

_SEASON = re.compile(r"Spring (?:(?:19|20)\d\d|term|semester)")


class Neighbor(Enum):
    NONE = auto()  # Punctuation, a change of script or the edge of the text.
    CONJUNCTION = auto()
    SKILL = auto()
    CONTEXT_WORD = auto()
    FUNCTION_WORD = auto()
    OTHER_WORD = auto()


_LIST_NEIGHBORS = (Neighbor.NONE, Neighbor.CONJUNCTION, Neighbor.SKILL)


class Context(NamedTuple):
    before: Neighbor
    after: Neighbor
    is_trusted: bool

    @property
    def is_list_item(self) -> bool:
        return self.before in _LIST_NEIGHBORS and self.after in _LIST_NEIGHBORS

    @property
    def has_context_word(self) -> bool:
        return Neighbor.CONTEXT_WORD in (self.before, self.after)


@dataclass(frozen=True)
class AmbiguityResolver:
    tokens: Tokens
    vocabulary: Vocabulary
    evidence: Mapping[int, Label]  # Hard skills, by the indexes of their first and last words.
    is_trusted: Callable[[int], bool]  # Whether a word index is in a passage about skills.

    def is_skill(self, mention: Mention) -> bool:
        """Return whether the context of an ambiguous label shows that it names its skill."""
        start, end, label = mention
        context = Context(
            before=self._classify_neighbor(start - 1, start),
            after=self._classify_neighbor(end, end - 1),
            is_trusted=self.is_trusted(start) and not self._is_enumerator(mention),
        )
        if label.is_case_sensitive:
            return self._is_skill_name(mention, context)
        if context.has_context_word or self._is_listed_skill(mention, context):
            return True
        # A common noun counts in "run the payroll", but not as a modifier: "our payroll provider".
        is_hard = label.skill.kind is SkillKind.HARD
        is_specific = is_hard and not _is_frequent_word(label.text, label.language)
        return (context.is_trusted or is_specific) and context.after is not Neighbor.OTHER_WORD

    def _is_skill_name(self, mention: Mention, context: Context) -> bool:
        start, end, label = mention
        term = self.tokens.get_text(start, end)
        if term not in (label.text, label.text.upper()):
            is_generic = self.vocabulary.is_generic(term.lower())
            return not is_generic and self._is_listed_skill(mention, context)
        if term.isupper() and self._is_in_uppercase_prose(mention):
            return False
        if context.has_context_word or self._is_listed_skill(mention, context):
            return True
        if self._continues_name(mention, context):
            return False
        return self._has_nearby_skill(mention) or self._is_capital_significant(mention, context)

    def _is_listed_skill(self, mention: Mention, context: Context) -> bool:
        return context.is_list_item and (context.is_trusted or self._has_nearby_skill(mention))

    def _is_capital_significant(self, mention: Mention, context: Context) -> bool:
        """Accept "written in Go" and "Excel macros", but not "Excel in a team" or "plan C"."""
        start, end, label = mention
        if len(label.text) == 1:
            return context.is_trusted and context.before is Neighbor.FUNCTION_WORD
        is_sentence_case = label.text.istitle() and self.tokens.starts_sentence(start)
        if context.is_list_item or not is_sentence_case:
            return True
        precedes_word = context.is_trusted and context.after is Neighbor.OTHER_WORD
        return precedes_word and not self.tokens.words[end].endswith("ly")

    def _classify_neighbor(self, index: int, label_index: int) -> Neighbor:
        if not self.tokens.continues_phrase(max(index, label_index)):
            return Neighbor.NONE
        word = self.tokens.normalized_words[index]
        if word in self.vocabulary.context_words:
            return Neighbor.CONTEXT_WORD
        if word.isascii() != self.tokens.normalized_words[label_index].isascii():
            return Neighbor.NONE
        if index in self.evidence:
            return Neighbor.SKILL
        if self.tokens.separators[max(index, label_index)] in ("", "-", ".", "'", "’"):
            return Neighbor.OTHER_WORD
        if word in self.vocabulary.conjunctions:
            return Neighbor.CONJUNCTION
        if self.vocabulary.is_function_word(word):
            return Neighbor.FUNCTION_WORD
        return Neighbor.OTHER_WORD

    def _has_nearby_skill(self, mention: Mention) -> bool:
        """Return whether a skill is nearby in the sentence. A name needs another name."""
        start, end, label = mention
        preceding = takewhile(
            lambda index: not self.tokens.starts_sentence(index + 1),
            range(start - 1, start - 1 - NEARBY_WORD_COUNT, -1),
        )
        following = takewhile(
            lambda index: not self.tokens.starts_sentence(index),
            range(end, min(end + NEARBY_WORD_COUNT, len(self.tokens.words))),
        )
        nearby_labels = filter(None, map(self.evidence.get, chain(preceding, following)))
        return any(
            other.is_case_sensitive or not label.is_case_sensitive for other in nearby_labels
        )

    def _is_in_uppercase_prose(self, mention: Mention) -> bool:
        """Detect an everyday word in "MAKE IT HAPPEN" or "YOU CAN GO FAR"."""
        start, end, label = mention
        if len(label.text) == 1 or not _is_frequent_word(label.text, "en"):
            return False
        indexes = range(max(start - 2, 0), min(end + 2, len(self.tokens.words)))
        phrase_words = [
            self.tokens.words[index]
            for index in indexes
            if self.tokens.is_phrase(min(index, start), max(index + 1, end))
        ]
        frequent_words = [word for word in phrase_words if _is_frequent_word(word, "en")]
        return len(frequent_words) > 2 and all(map(str.isupper, phrase_words))

    def _is_enumerator(self, mention: Mention) -> bool:
        """Detect the letter in "(c) the third item", "A, B, C", "A/C" and "R. Smith"."""
        start, end, label = mention
        before, after = self.tokens.separators[start], self.tokens.separators[end]
        is_marker = after.startswith((")", ". ")) and "," not in before
        follows_letter = start > 0 and self.tokens.words[start - 1] in ("A", "B")
        return len(label.text) == 1 and (is_marker or follows_letter)

    def _continues_name(self, mention: Mention, context: Context) -> bool:
        """Detect Series C, C-level, Go-getter, Spring 2020 and Julia Smith."""
        start, end, label = mention
        previous_word = (
            self.tokens.words[start - 1] if context.before is Neighbor.OTHER_WORD else ""
        )
        next_word = self.tokens.words[end] if context.after is Neighbor.OTHER_WORD else ""
        if len(label.text) > 1 and label.text.isupper():
            return False
        if len(label.text) <= 2 and next_word and self.tokens.separators[end] != " ":
            return True
        if _SEASON.fullmatch(f"{label.text} {next_word}"):
            return True
        if len(label.text) == 1:
            return previous_word[:1].isupper() or next_word.istitle()
        follows_name = previous_word.istitle() and not self.tokens.starts_sentence(start - 1)
        return (follows_name or next_word.istitle()) and not self._has_nearby_skill(mention)


def _is_frequent_word(word: str, language: str) -> bool:
    return get_word_rank(word, language) <= MAX_FREQUENT_WORD_RANK
