"""The sections of a job post, from its headings."""

import re
from bisect import bisect_right
from dataclasses import dataclass
from enum import IntEnum
from itertools import pairwise

from ats.keywords.phrases import collect_indexes, select_longest_spans
from ats.keywords.tokenizer import Tokens
from ats.keywords.vocabulary import Cue, CueKind, Vocabulary, select_cues

MAX_HEADING_EXTRA_WORDS = 3
MAX_UNKNOWN_HEADING_WORDS = 7

_BLANK_LINE = re.compile(r"\n[ \t\r]*+\n")
_BULLET = re.compile(r"\n[ \t]*+(?:[-–—•●▪・·]|\* )")


class Passage(IntEnum):
    """What a section or a sentence is about, in ascending order of relevance."""

    EXCLUDED = 0  # Benefits, legal notices and application instructions.
    COMPANY = 1
    DUTY = 2  # Also text under no known heading.
    REQUIREMENT = 3


_PASSAGE_BY_HEADING = {
    CueKind.REQUIREMENT_HEADING: Passage.REQUIREMENT,
    CueKind.DUTY_HEADING: Passage.DUTY,
    CueKind.COMPANY_HEADING: Passage.COMPANY,
    CueKind.EXCLUDED_HEADING: Passage.EXCLUDED,
}


@dataclass(frozen=True)
class SectionFinder:
    tokens: Tokens
    vocabulary: Vocabulary
    sentence_starts: list[int]  # Followed by the word count.

    def find_sections(self, cues: list[Cue]) -> dict[int, Passage]:
        """Return the passage of each section, by the index of its first word."""
        headings, inline_starts = self._find_headings(cues)
        for start in self._find_benefit_headings(cues, headings):
            headings.setdefault(start, Passage.EXCLUDED)
        # The introduction of a post that lists its duties elsewhere describes the employer.
        section = Passage.COMPANY if Passage.DUTY in headings.values() else Passage.DUTY
        sections = {0: section}
        outer_section, heading = section, range(0)
        for start, end in pairwise(sorted({*self.sentence_starts, *headings})):
            if start in headings:
                outer_section, section, heading = section, headings[start], range(start, end)
                sections[start] = section
            elif heading and section < Passage.DUTY and "\n" in self.tokens.separators[start]:
                if heading.start in inline_starts:
                    section = sections[start] = outer_section
                    inline_starts.remove(heading.start)
                elif start != heading.stop and self._is_unknown_heading(range(start, end)):
                    section = sections[start] = Passage.DUTY
        return sections

    def _get_sentence(self, index: int) -> range:
        position = bisect_right(self.sentence_starts, index)
        return range(self.sentence_starts[position - 1], self.sentence_starts[position])

    def _find_headings(self, cues: list[Cue]) -> tuple[dict[int, Passage], set[int]]:
        """Return the known headings, and the starts of those with text on their own line."""
        candidates = select_longest_spans(cue for cue in cues if cue.value in _PASSAGE_BY_HEADING)
        candidate_indexes = collect_indexes(candidates)
        headings: dict[int, Passage] = {}
        inline_starts: set[int] = set()
        for cue in candidates:
            sentence = self._get_sentence(cue.start)
            if self._is_heading_line(cue, sentence, set(sentence) - candidate_indexes):
                headings.setdefault(sentence.start, _PASSAGE_BY_HEADING[cue.value])
            elif self._is_inline_heading(cue, sentence):
                headings.setdefault(cue.start, _PASSAGE_BY_HEADING[cue.value])
                if "\n" not in self.tokens.separators[cue.end]:
                    inline_starts.add(cue.start)
        return headings, inline_starts

    def _is_heading_line(self, cue: Cue, sentence: range, extra_indexes: set[int]) -> bool:
        """Accept "Your key duties" and "About Acme", but not "Benefits administration"."""
        tokens = self.tokens
        ends_with_period = "." in tokens.separators[sentence.stop][:2]
        if ends_with_period or len(extra_indexes) > MAX_HEADING_EXTRA_WORDS:
            return False
        precedes_name = cue.value is CueKind.COMPANY_HEADING or (
            tokens.normalized_words[cue.end - 1] in self.vocabulary.employer_prefixes
        )
        if precedes_name and cue.start == sentence.start:
            return not any(tokens.words[index].islower() for index in extra_indexes)
        extra_words = (tokens.normalized_words[index] for index in extra_indexes)
        return all(map(self.vocabulary.is_generic, extra_words))

    def _is_inline_heading(self, cue: Cue, sentence: range) -> bool:
        """Accept "Benefits: a car" and, where line breaks were lost, "Your profile You have"."""
        words, separator = self.tokens.words, self.tokens.separators[cue.end]
        if ":" in separator or "】" in separator:
            return True
        if cue.end >= sentence.stop or cue.start > sentence.start + 1:
            return False
        return words[sentence.start].istitle() and words[cue.end].istitle()

    def _find_benefit_headings(self, cues: list[Cue], headings: dict[int, Passage]) -> list[int]:
        """Return the start of each heading that follows a requirement and precedes boilerplate."""
        requirement_starts = [
            *(start for start, passage in headings.items() if passage is Passage.REQUIREMENT),
            *(cue.start for cue in select_cues(cues, CueKind.LEADING)),
        ]
        min_start = min(requirement_starts, default=len(self.tokens.words))
        sentences = {
            self._get_sentence(cue.start) for cue in select_cues(cues, CueKind.BOILERPLATE)
        }
        lines = [self._get_sentence(item.start - 1) for item in sentences if item.start > min_start]
        return [line.start for line in lines if line.start > min_start and self._is_set_apart(line)]

    def _is_unknown_heading(self, line: range) -> bool:
        follows_sentence = "." in self.tokens.separators[line.start]
        return self._is_set_apart(line) or (follows_sentence and self._is_short_line(line))

    def _is_short_line(self, line: range) -> bool:
        before, after = self.tokens.separators[line.start], self.tokens.separators[line.stop]
        is_whole_line = "\n" in before and "\n" in after and not _BULLET.search(before)
        return is_whole_line and len(line) <= MAX_UNKNOWN_HEADING_WORDS and "." not in after

    def _is_set_apart(self, line: range) -> bool:
        """Accept a short line before a colon or a list, or with a blank line only above it."""
        before, after = self.tokens.separators[line.start], self.tokens.separators[line.stop]
        starts_block = _BLANK_LINE.search(before) and not _BLANK_LINE.search(after)
        return bool(":" in after or starts_block or _BULLET.search(after)) and self._is_short_line(
            line
        )
