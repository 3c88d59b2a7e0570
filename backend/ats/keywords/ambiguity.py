"""Context rules for labels that are also ordinary words, such as Go, R, IT and Testing."""

import re
from collections.abc import Container
from dataclasses import dataclass
from enum import Enum, auto
from itertools import chain, takewhile

from ats.keywords.labels import Mention
from ats.keywords.tokenizer import Tokens
from ats.keywords.vocabulary import Vocabulary

NEARBY_WORD_COUNT = 4

_SEASON = re.compile(r"Spring (?:(?:19|20)\d\d|term|semester)")


class Neighbor(Enum):
    NONE = auto()  # Punctuation, a change of script or the edge of the text.
    CONJUNCTION = auto()
    SKILL = auto()
    CONTEXT_WORD = auto()
    FUNCTION_WORD = auto()
    OTHER_WORD = auto()


_LIST_NEIGHBORS = {Neighbor.NONE, Neighbor.CONJUNCTION, Neighbor.SKILL}


@dataclass(frozen=True)
class AmbiguityResolver:
    tokens: Tokens
    vocabulary: Vocabulary
    skill_indexes: Container[int]  # Words of hard-skill labels that are evidence for a neighbor.
    product_indexes: Container[int]  # The subset of skill_indexes that are names or acronyms.
    trusted_indexes: Container[int]  # Words of passages that are known to describe skills.

    def is_skill(self, mention: Mention) -> bool:
        """Return whether the context of an ambiguous label shows that it names its skill."""
        start, end, label = mention
        before = self._classify_neighbor(start - 1, start)
        after = self._classify_neighbor(end, end - 1)
        is_trusted = start in self.trusted_indexes and not self._is_enumerator(mention)
        is_list_item = before in _LIST_NEIGHBORS and after in _LIST_NEIGHBORS
        is_listed_skill = is_list_item and (is_trusted or self._has_nearby_skill(mention))
        is_confirmed = is_listed_skill or Neighbor.CONTEXT_WORD in (before, after)
        if not label.is_case_sensitive:
            return is_confirmed or (is_trusted and after is not Neighbor.OTHER_WORD)
        term = self.tokens.get_text(start, end)
        if term != label.text:
            return is_listed_skill and not self.vocabulary.is_generic(term.lower())
        if is_confirmed:
            return True
        if self._continues_name(mention, before, after):
            return False
        if self._has_nearby_skill(mention):
            return True
        if len(term) == 1:
            return is_trusted and before is Neighbor.FUNCTION_WORD
        # The capital of "Go the extra mile" or "Excel in a team" proves nothing.
        return is_list_item or not term.istitle() or not self.tokens.starts_sentence(start)

    def _classify_neighbor(self, index: int, label_index: int) -> Neighbor:
        if not self.tokens.continues_phrase(max(index, label_index)):
            return Neighbor.NONE
        word = self.tokens.normalized_words[index]
        if word in self.vocabulary.context_words:
            return Neighbor.CONTEXT_WORD
        if word.isascii() != self.tokens.normalized_words[label_index].isascii():
            return Neighbor.NONE
        if index in self.skill_indexes:
            return Neighbor.SKILL
        if self.tokens.separators[max(index, label_index)] in ("", "-", ".", "'", "’"):
            return Neighbor.OTHER_WORD
        if word in self.vocabulary.conjunctions:
            return Neighbor.CONJUNCTION
        if self.vocabulary.is_function_word(word):
            return Neighbor.FUNCTION_WORD
        return Neighbor.OTHER_WORD

    def _has_nearby_skill(self, mention: Mention) -> bool:
        """Return whether a skill of the same form is close by in the same sentence."""
        start, end, label = mention
        evidence = self.product_indexes if label.is_case_sensitive else self.skill_indexes
        preceding = takewhile(
            lambda index: not self.tokens.starts_sentence(index + 1),
            range(start - 1, start - 1 - NEARBY_WORD_COUNT, -1),
        )
        following = takewhile(
            lambda index: not self.tokens.starts_sentence(index),
            range(end, min(end + NEARBY_WORD_COUNT, len(self.tokens.words))),
        )
        return any(index in evidence for index in chain(preceding, following))

    def _is_enumerator(self, mention: Mention) -> bool:
        """Detect the letter of "(c) the third item" and the initial of "R. Smith"."""
        before, after = self.tokens.separators[mention.start : mention.start + 2]
        return len(mention.value.text) == 1 and after.startswith((")", ". ")) and "," not in before

    def _continues_name(self, mention: Mention, before: Neighbor, after: Neighbor) -> bool:
        """Detect Series C, C-level, Go-getter, Spring 2020, Julia Smith and MAKE IT HAPPEN."""
        start, end, label = mention
        previous_word = self.tokens.words[start - 1] if before is Neighbor.OTHER_WORD else ""
        next_word = self.tokens.words[end] if after is Neighbor.OTHER_WORD else ""
        if len(label.text) > 1 and label.text.isupper():
            return previous_word.isupper() and next_word.isupper()
        if len(label.text) <= 2 and next_word and self.tokens.separators[end] != " ":
            return True
        if _SEASON.fullmatch(f"{label.text} {next_word}"):
            return True
        if len(label.text) == 1:
            return previous_word[:1].isupper() or next_word.istitle()
        follows_name = previous_word.istitle() and not self.tokens.starts_sentence(start - 1)
        return (follows_name or next_word.istitle()) and not self._has_nearby_skill(mention)
