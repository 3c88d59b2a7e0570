"""Groups the lines of a document by appearance, and finds the headings within one group."""

from collections import Counter, defaultdict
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
    get_decoration,
    has_heading_form,
    is_listed_heading,
    is_phrase,
    measure_prominence,
)

CORE_KINDS = frozenset({SectionKind.EXPERIENCE, SectionKind.EDUCATION})

# Thresholds for measure_prominence, each with an example that just exceeds it.
SLIGHT_PROMINENCE = 0.4  # Colored.
MODERATE_PROMINENCE = 1.1  # Bold and colored.
CLEAR_PROMINENCE = 1.6  # Bold and uppercase.
STRONG_PROMINENCE = 3.0  # Bold and 30% larger.
MAX_LINES_PER_LISTED_HEADING = 4
ENTRY_LINE_COUNT = 3


class HeadingGroup:
    """The lines that share one appearance, by index."""

    def __init__(
        self, lines: dict[int, StyledText], appearance: Appearance, body: TextStyle
    ) -> None:
        self.lines = lines
        self.style = appearance.style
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
        """Return the listed headings, and others that their decoration or wording confirms."""
        if self.prominence < SLIGHT_PROMINENCE:
            return set(self.listed)
        confirmed = {index for index, line in self.lines.items() if ends_with_heading(line.text)}
        return set(self.listed) | ((confirmed | self._find_peers()) & self.select_all())

    def find_entry_titles(self, line_count: int) -> set[int]:
        """Return the unlisted lines among the first line_count under experience or education."""
        starts = [index + 1 for index, kind in self.listed.items() if kind in CORE_KINDS]
        first_lines = {index for start in starts for index in range(start, start + line_count)}
        return first_lines & (self.lines.keys() - self.listed.keys())

    def _find_peers(self) -> set[int]:
        """Return the lines that are decorated as the listed headings are, unless entries are."""
        decorations = {get_decoration(self.lines[index]) for index in self.listed}
        text_counts = Counter(line.text for line in self.lines.values())
        peers = {
            index
            for index, line in self.lines.items()
            if text_counts[line.text] == 1 and get_decoration(line) in decorations
        }
        if len(peers) > MAX_LINES_PER_LISTED_HEADING * len(self.listed):
            return set()
        if all(decoration.has_rule for decoration in decorations):
            return peers
        entry_titles = self.find_entry_titles(ENTRY_LINE_COUNT)
        if peers & entry_titles or not self.kinds & CORE_KINDS:
            return set()
        return {index for index in peers if entry_titles or is_phrase(self.lines[index].text)}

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
    lines_by_appearance: dict[Appearance, dict[int, StyledText]] = defaultdict(dict)
    for index, line in enumerate(lines):
        lines_by_appearance[get_appearance(line)][index] = line
    return [HeadingGroup(group, key, body) for key, group in lines_by_appearance.items()]
