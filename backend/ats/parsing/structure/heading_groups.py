"""Groups the lines of a document by appearance, and finds the headings within one group."""

from collections import defaultdict
from collections.abc import Sequence

from ats.document import SectionKind
from ats.headings import classify_heading
from ats.parsing.model import TextStyle
from ats.parsing.structure.appearance import (
    Appearance,
    StyledText,
    ends_with_heading,
    find_body_style,
    get_appearance,
    has_heading_form,
    is_in_other_column,
    is_listed_heading,
    is_set_apart,
    measure_prominence,
)
from ats.parsing.structure.heading_peers import PeerFinder

CORE_KINDS = frozenset({SectionKind.EXPERIENCE, SectionKind.EDUCATION})

# Thresholds for measure_prominence, each with an example that just exceeds it.
SLIGHT_PROMINENCE = 0.4  # Colored.
BOLD_PROMINENCE = 0.9  # Bold.
MODERATE_PROMINENCE = 1.1  # Bold and colored.
CLEAR_PROMINENCE = 1.6  # Bold and uppercase.
STRONG_PROMINENCE = 3.0  # Bold and 30% larger.
MAX_LINES_PER_LISTED_HEADING = 4


def is_entry_title(line: StyledText, heading: StyledText, offset: int) -> bool:
    """Return False if line, which is offset lines after heading, can be the next heading."""
    return not is_set_apart(line) or (offset == 1 and not is_in_other_column(line, heading))


class HeadingGroup:
    """The lines that share one appearance, by index."""

    def __init__(
        self,
        document_lines: Sequence[StyledText],
        indices: list[int],
        appearance: Appearance,
        body: TextStyle,
    ) -> None:
        self._document_lines = document_lines
        self.lines = {index: document_lines[index] for index in indices}
        self.appearance = appearance
        self.style = appearance.style
        self.has_own_size = self.style.size != body.size
        self.has_own_color = self.style.color != body.color
        self.prominence = measure_prominence(appearance, body)
        self.listed = self._find_listed_headings()
        self.kinds = set(self.listed.values())

    def get_rank(self) -> float:
        kind_score = len(self.kinds) + 2 * len(self.kinds & CORE_KINDS)
        weight = 1.0 if self.prominence > SLIGHT_PROMINENCE else 0.4
        return weight * kind_score + min(self.prominence, 4) / 2

    def is_mostly_headings(self) -> bool:
        """Return whether the appearance is used for headings and not also for entry titles."""
        if self.prominence < SLIGHT_PROMINENCE or len(
            self.lines
        ) > MAX_LINES_PER_LISTED_HEADING * len(self.listed):
            return False
        recognized_count = sum(
            index in self.listed or (has_heading_form(line) and bool(classify_heading(line.text)))
            for index, line in self.lines.items()
        )
        return recognized_count >= len(self.lines) / 2

    def select_all(self) -> set[int]:
        has_markers = any(self.lines[index].is_bullet for index in self.listed)
        return {
            index
            for index, line in self.lines.items()
            if index in self.listed or (line.is_bullet <= has_markers and has_heading_form(line))
        }

    def select_confirmed(self) -> set[int]:
        """Return the listed headings, and others that their layout or wording confirms."""
        if self.prominence < SLIGHT_PROMINENCE and len(self.listed) < len(self.lines) / 2:
            return set(self.listed)
        confirmed = {index for index, line in self.lines.items() if ends_with_heading(line.text)}
        return self.select_peers(self) | (confirmed & self.select_all())

    def select_peers(self, model: "HeadingGroup") -> set[int]:
        """Return the lines that are laid out as the listed headings of model are."""
        indices = sorted(self.lines | model.lines)
        peers = PeerFinder(self._document_lines, indices, model.listed).find_peers()
        return peers & self.lines.keys()

    def has_entry_titles(self, line_count: int) -> bool:
        """Return whether experience or education has this appearance within line_count lines."""
        return any(
            is_entry_title(self.lines[index], self.lines[heading_index], index - heading_index)
            for heading_index, kind in self.listed.items()
            if kind in CORE_KINDS
            for index in range(heading_index + 1, heading_index + 1 + line_count)
            if index in self.lines and index not in self.listed
        )

    def _find_listed_headings(self) -> dict[int, SectionKind | None]:
        listed = {
            index: classify_heading(line.text)
            for index, line in self.lines.items()
            if is_listed_heading(line, index, allows_period=self.prominence > STRONG_PROMINENCE)
        }
        # "■ Education" is a decorated heading, whereas "• Leadership" is a skill.
        marked = {index for index in listed if self.lines[index].is_bullet}
        kinds = {listed[index] for index in marked}
        is_list = any(index + 1 in marked for index in marked)
        is_outline = len(kinds) + len(kinds & CORE_KINDS) > 3 and bool(kinds & CORE_KINDS)
        if self.prominence > CLEAR_PROMINENCE or (is_outline and not is_list):
            return listed
        return {index: kind for index, kind in listed.items() if not self.lines[index].is_bullet}


def group_by_appearance(lines: Sequence[StyledText]) -> list[HeadingGroup]:
    body = find_body_style(lines)
    indices_by_appearance: dict[Appearance, list[int]] = defaultdict(list)
    for index, line in enumerate(lines):
        indices_by_appearance[get_appearance(line)].append(index)
    return [
        HeadingGroup(lines, indices, appearance, body)
        for appearance, indices in indices_by_appearance.items()
    ]
