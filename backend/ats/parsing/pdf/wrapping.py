"""Decides which fragments of a flow are the wrapped lines of one paragraph."""

import re
from dataclasses import dataclass
from itertools import pairwise

from ats.headings import is_known_heading
from ats.parsing.pdf.hyphenation import is_split_email
from ats.parsing.pdf.line_wording import (
    ends_with_connective,
    has_edge_date,
    is_mid_sentence,
    starts_with_contact_detail,
)
from ats.parsing.pdf.model import Fragment
from ats.parsing.structure.appearance import ends_with_heading, get_appearance, is_set_apart
from ats.parsing.text import LIST_NUMBER_PREFIX, SENTENCE_TERMINATORS
from ats.parsing.wrapped_fields import is_date, is_split_heading
from ats.word_count import count_words

MAX_LINE_PITCH_EM = 2.3
MAX_PITCH_EXCESS_EM = 0.13
MAX_ALIGNMENT_ERROR_EM = 0.35
MAX_INDENT_EM = 3.7
MIN_WRAPPED_WORD_COUNT = 4
LABEL_PREFIX = re.compile(r"[^:：,.，。]{2,30}(?:: |：)")


@dataclass(slots=True)
class Block:
    """The lines of one paragraph."""

    lines: list[Fragment]
    left_limit: float  # The edge of the flow, or of the preceding fragment in the row.
    right_limit: float  # The x at which its lines must wrap.
    has_neighbor: bool  # Another fragment follows its first line in the same row.


def is_centered_or_flush_right(last: Fragment, line: Fragment) -> bool:
    left_offset, right_offset = line.left - last.left, line.right - last.right
    return min(abs(left_offset + right_offset), abs(right_offset)) < 0.2 * line.style.size


def is_aligned(block: Block, line: Fragment) -> bool:
    first, last = block.lines[0], block.lines[-1]
    size = line.style.size
    indent = (line.left - last.left) / size
    if abs(indent) < MAX_ALIGNMENT_ERROR_EM:
        return True
    if is_centered_or_flush_right(last, line) and not first.is_bullet:
        return True
    is_indented_under_label = indent > 0 and first.first_style != first.last_style
    return first is last and (abs(indent) < MAX_INDENT_EM or is_indented_under_label)


def has_matching_style(last: Fragment, line: Fragment) -> bool:
    return last.last_style == line.first_style or last.style[:3] == line.style[:3]


def is_lowercase_label(block: Block) -> bool:
    """Among labels that are all lowercase, a lowercase start does not continue a sentence."""
    text = block.lines[0].text
    return (
        len(block.lines) == 1
        and text[0].islower()
        and text[-1].isalnum()
        and count_words(text) < MIN_WRAPPED_WORD_COUNT
        and not ends_with_connective(text)
    )


def is_wrapped_date(block: Block, line: Fragment) -> bool:
    if len(block.lines) > 2 or (block.lines[0].text[-1] in "-–—" and line.text[-1] in "-–—"):
        return False
    return is_date(" ".join(item.text for item in [*block.lines, line]))


def is_wrapped_heading(block: Block, line: Fragment) -> bool:
    first, last = block.lines[0], block.lines[-1]
    if (last.has_rule and not line.has_rule) or last.style != line.style:
        return False
    if is_split_heading([last.text, line.text]) or ends_with_connective(last.text.lower()):
        return True
    if not first.is_heading:
        is_margin_label = block.has_neighbor and last.style.is_bold and last.text.isalpha()
        return is_margin_label and ends_with_heading(f"{last.text} {line.text}")
    is_full = block.right_limit - last.right - line.first_word_width < line.style.size
    if is_known_heading(last.text):
        is_next_label = is_known_heading(line.text) or (block.has_neighbor and is_set_apart(line))
        return line.is_heading and is_full and not is_next_label
    is_alike = get_appearance(last) == get_appearance(line)
    return line.is_heading or (is_full and is_alike and not is_set_apart(line))


def is_separate_item(block: Block, line: Fragment) -> bool:
    """Return whether the wording marks line as a new item, although the last line is full."""
    first, last = block.lines[0], block.lines[-1]
    word_count = sum(count_words(item.text) for item in block.lines[-2:])
    is_title_after_date = line.style.is_bold and not last.first_style.is_bold
    return (
        word_count < MIN_WRAPPED_WORD_COUNT
        or (block.has_neighbor and not last.style.is_bold)
        or (first.is_bullet and last.text.endswith(SENTENCE_TERMINATORS))
        or last.last_style != line.first_style
        or bool(
            (first.is_bullet or LABEL_PREFIX.match(first.text)) and LABEL_PREFIX.match(line.text)
        )
        or LIST_NUMBER_PREFIX.match(line.text) is not None
        or (has_edge_date(last.text) and not is_title_after_date)
        or (has_edge_date(line.text) and not line.style.is_bold)
        or starts_with_contact_detail(line.text)
    )


def is_field_boundary(last: Fragment, line: Fragment) -> bool:
    """Return whether a date or a contact detail stands on a line of its own."""
    if is_date(last.text):
        return True
    if count_words(last.text) > MIN_WRAPPED_WORD_COUNT or last.text.endswith("|"):
        return False
    is_date_field = is_date(line.text) and not last.text.endswith(",")
    return is_date_field or starts_with_contact_detail(line.text)


def measure_free_width(block: Block, line: Fragment) -> float:
    """Return the unused width of the last line. Centered and flush-right text also grows left."""
    last = block.lines[-1]
    # The first word of each wrapped line did not fit on the line before it.
    wraps = pairwise(block.lines[-3:])
    overflows = (upper.right + lower.first_word_width for upper, lower in wraps)
    right_limit = min(block.right_limit, max(overflows, default=block.right_limit))
    left_space, right_space = last.left - block.left_limit, right_limit - last.right
    is_left_aligned = abs(line.left - last.left) < MAX_ALIGNMENT_ERROR_EM * line.style.size
    if is_left_aligned:
        grows_left = left_space > 2 * (block.right_limit - last.left)
    else:
        grows_left = is_centered_or_flush_right(last, line)
    return right_space + left_space if grows_left and not block.lines[0].is_bullet else right_space


def continues_text(block: Block, line: Fragment, *, has_extra_space: bool) -> bool:
    """A line wraps when the next word does not fit. Wording settles the doubtful cases."""
    first, last = block.lines[0], block.lines[-1]
    size = line.style.size
    free_width = measure_free_width(block, line) - line.first_word_width
    is_full = free_width < size
    is_half_full = is_full or free_width < 0.45 * (block.right_limit - last.left)
    if not is_half_full or is_field_boundary(last, line):
        return False
    if first.is_bullet and abs(line.left - first.left) < MAX_ALIGNMENT_ERROR_EM * size:
        is_finished = last.text.endswith(SENTENCE_TERMINATORS) or not has_matching_style(last, line)
        if not has_extra_space and (is_full or not is_finished):
            return True
        # A list can have a larger line pitch than the paragraphs around it.
        if is_full and not is_finished and not is_separate_item(block, line):
            return True
    if is_mid_sentence(last, line) and not is_lowercase_label(block):
        if has_matching_style(last, line):
            return is_full or not has_extra_space
        return is_full and not has_extra_space and not block.has_neighbor
    return is_full and not has_extra_space and not is_separate_item(block, line)


def continues_block(block: Block, line: Fragment, min_pitches: dict[float, float]) -> bool:
    """Return whether line, which is the next text under block, is a wrapped line of it."""
    last = block.lines[-1]
    size = line.style.size
    is_same_page = line.page_index == last.page_index
    pitch = line.baseline - last.baseline
    if is_same_page and (pitch > MAX_LINE_PITCH_EM * size or line.cell != last.cell):
        return False
    if last.is_heading or line.is_heading:
        return is_same_page and is_wrapped_heading(block, line)
    if line.is_bullet or line.icon_width:
        return False
    if block.has_neighbor and " " not in last.text and is_wrapped_heading(block, line):
        return True
    if abs(last.style.size - size) > 0.1 * size and last.last_style != line.first_style:
        return False
    if is_wrapped_date(block, line) or is_split_email(last.text, line.text):
        return True
    if is_same_page:
        has_extra_space = pitch > min_pitches.get(size, pitch) + MAX_PITCH_EXCESS_EM * size
    else:
        has_extra_space = last.text.endswith(SENTENCE_TERMINATORS) and not block.lines[0].is_bullet
    return is_aligned(block, line) and continues_text(block, line, has_extra_space=has_extra_space)
