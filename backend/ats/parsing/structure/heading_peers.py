"""Finds the headings with unlisted wording in a style that entry titles may also have.

Decoration and the space above a line are compared first. If they are equal too, the line is an
entry title when the section that it would end opens with a similar line.
"""

from collections import Counter
from collections.abc import Collection, Sequence

from ats.dates import find_date_ranges
from ats.parsing.structure.appearance import (
    StyledText,
    get_decoration,
    has_heading_form,
    is_in_other_column,
    is_phrase,
    is_set_apart,
)
from ats.parsing.wrapped_fields import is_date

ENTRY_LINE_COUNT = 4  # Title, employer, location and dates.
# In points.
DEFAULT_HEADING_SPACE = 12.0
SPACE_TOLERANCE = 2.5


class PeerFinder:
    """indices are the lines of one appearance, and listed is those with a listed wording."""

    def __init__(
        self, lines: Sequence[StyledText], indices: Collection[int], listed: Collection[int]
    ) -> None:
        self._lines = lines
        self._listed = listed
        spaces = [space for index in listed if (space := lines[index].space_above) is not None]
        self._has_measured_space = bool(spaces)
        self._min_space = min(spaces, default=DEFAULT_HEADING_SPACE) - SPACE_TOLERANCE
        entry_titles = {
            index
            for index in indices
            if index - 1 in listed and not is_in_other_column(lines[index], lines[index - 1])
        }
        self._similar = self._select_similar(indices, entry_titles)
        self._has_distinct_decoration = not entry_titles.issubset(self._similar)
        # A title after a bullet shows the space between entries.
        self._has_distinct_space = any(
            self._has_less_space(index) and lines[index - 1].is_bullet for index in self._similar
        )

    def find_peers(self) -> set[int]:
        """Return the listed headings and the other lines that start a section."""
        text_counts = Counter(self._lines[index].text for index in self._similar)
        headings: list[int] = []
        for index in sorted(self._similar):
            line = self._lines[index]
            if index in self._listed or (
                text_counts[line.text] == 1
                and has_heading_form(line)
                and self._starts_section(index, headings[-1] if headings else None)
            ):
                headings.append(index)
        return set(headings)

    def _select_similar(self, indices: Collection[int], entry_titles: set[int]) -> set[int]:
        """Return the lines with a listed heading's decoration, and without an entry's indent."""
        lines = self._lines
        decorations = {get_decoration(lines[index]) for index in self._listed}
        entry_indents = {lines[index].indent for index in entry_titles}
        entry_indents -= {lines[index].indent for index in self._listed}
        return {
            index
            for index in indices
            if get_decoration(lines[index]) in decorations
            and lines[index].indent not in entry_indents
        }

    def _starts_section(self, index: int, heading_index: int | None) -> bool:
        """heading_index is the heading of the section that the line at index would end."""
        line = self._lines[index]
        if index - 1 == heading_index and not is_in_other_column(line, self._lines[index - 1]):
            return False
        if index - 2 == heading_index and is_date(self._lines[index - 1].text):
            return False
        if line.has_rule or self._has_distinct_decoration:
            return heading_index is None or not self._is_next_entry(index, heading_index)
        if self._has_less_space(index) or not (is_set_apart(line) or is_phrase(line.text)):
            return False
        is_space_comparable = self._has_measured_space == (line.space_above is not None)
        if self._has_distinct_space and is_space_comparable:
            return True
        if heading_index is None:
            return is_set_apart(line)
        return not self._is_next_entry(index, heading_index)

    def _has_less_space(self, index: int) -> bool:
        space = self._lines[index].space_above
        return space is not None and space < self._min_space

    def _is_next_entry(self, index: int, heading_index: int) -> bool:
        """Return whether the section opens with a similar line, unless only that has a date."""
        opening = range(heading_index + 1, min(index, heading_index + 1 + ENTRY_LINE_COUNT))
        if not any(other in self._similar for other in opening):
            return False
        surroundings = range(max(opening.stop, index - 1), index + ENTRY_LINE_COUNT)
        return self._has_date(surroundings) or not self._has_date(opening)

    def _has_date(self, indices: range) -> bool:
        return any(
            find_date_ranges(line.text) for line in self._lines[indices.start : indices.stop]
        )
