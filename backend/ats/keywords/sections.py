"""The sections of a job post, from its headings."""

import re
from bisect import bisect_right
from dataclasses import dataclass
from enum import IntEnum
from itertools import pairwise, takewhile

from ats.keywords.phrases import collect_indexes, select_longest_spans
from ats.keywords.tokenizer import Tokens
from ats.keywords.vocabulary import Cue, CueKind, Vocabulary, select_cues

MAX_HEADER_WORDS = 40
MAX_HEADING_EXTRA_WORDS = 3
MAX_SHORT_LINE_WORDS = 7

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


def is_list_item(tokens: Tokens, sentence: range) -> bool:
    """Return whether sentence follows a bullet, or is a whole line with no final period."""
    before, after = tokens.separators[sentence.start], tokens.separators[sentence.stop]
    is_unpunctuated_line = "\n" in before and "\n" in after and "." not in after
    return is_unpunctuated_line or _BULLET.search(before) is not None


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
            sentence = range(start, end)
            is_ignored = bool(heading) and section < Passage.DUTY
            if is_ignored and heading.start in inline_starts:
                # "Salary: ..." below the title ends with its sentence, even if its line continues.
                is_header_field = section is Passage.EXCLUDED and heading.start < MAX_HEADER_WORDS
                if is_header_field or "\n" in self.tokens.separators[start]:
                    section = sections[start] = outer_section
                    inline_starts.remove(heading.start)
            elif is_ignored and start > heading.stop and self._is_unknown_heading(sentence):
                section = sections[start] = Passage.DUTY
            if start in headings:
                outer_section, section, heading = section, headings[start], sentence
                sections[start] = section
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
        start = cue.start - 1 if self._is_determiner(cue.start - 1) else cue.start
        has_several_words = cue.end - start > 1
        if not (words[start].istitle() or (has_several_words and words[start].isupper())):
            return False
        if self._precedes_colon(cue):
            return True
        precedes_capital = cue.end < sentence.stop and not words[cue.end].islower()
        # A short item such as "Continuing Education Credits" has lost no line break.
        is_short_item = len(sentence) <= MAX_SHORT_LINE_WORDS and is_list_item(
            self.tokens, sentence
        )
        if is_short_item or not (precedes_capital or "?" in separator):
            return False
        # Inside a sentence, one word is too little to ignore text: "explain Benefits Statements".
        is_distinctive = has_several_words or _PASSAGE_BY_HEADING[cue.value] >= Passage.DUTY
        return start == sentence.start or (is_distinctive and not self._continues_clause(start))

    def _is_determiner(self, index: int) -> bool:
        """Detect the first word of "Your profile" and "Key duties"."""
        tokens = self.tokens
        is_capitalized = tokens.continues_phrase(index + 1) and tokens.words[index].istitle()
        return is_capitalized and self.vocabulary.is_generic(tokens.normalized_words[index])

    def _precedes_colon(self, cue: Cue) -> bool:
        """Accept "Duties include:" and "The ideal candidate will have:"."""
        words = self.tokens.normalized_words[cue.end : cue.end + MAX_HEADING_EXTRA_WORDS]
        end = cue.end + len(list(takewhile(self.vocabulary.is_function_word, words)))
        return ":" in "".join(self.tokens.separators[cue.end : end + 1])

    def _continues_clause(self, index: int) -> bool:
        """Return whether words[index] follows a comma, an article or a preposition."""
        previous_word = self.tokens.normalized_words[index - 1]
        follows_comma = "," in self.tokens.separators[index]
        return follows_comma or self.vocabulary.is_function_word(previous_word)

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
        return is_whole_line and len(line) <= MAX_SHORT_LINE_WORDS and "." not in after

    def _is_set_apart(self, line: range) -> bool:
        """Accept a short line before a colon or a list, or with a blank line only above it."""
        before, after = self.tokens.separators[line.start], self.tokens.separators[line.stop]
        starts_block = _BLANK_LINE.search(before) and not _BLANK_LINE.search(after)
        precedes_list = ":" in after or _BULLET.search(after)
        return bool(starts_block or precedes_list) and self._is_short_line(line)
