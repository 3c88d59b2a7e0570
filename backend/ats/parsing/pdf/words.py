"""Tokens for scripts whose order and spaces PDFium gets right."""

import re
from itertools import pairwise

import numpy as np
import regex

from ats.parsing.pdf.characters import CharacterReader, TextObject
from ats.parsing.pdf.model import Token
from ats.parsing.text import SOFT_HYPHEN
from ats.word_count import UNSPACED_CHARACTER

# PDFium replaces a line-end hyphen and the line break after it with one of these.
LINE_END_HYPHENS = "\x02\ufffe"
LINE = re.compile(r"[^ \r\n](?:[^\r\n]*[^ \r\n])?")
WORD = re.compile(rf"[^ \t\r\n\xa0\u3000{LINE_END_HYPHENS}]+[{LINE_END_HYPHENS}]?")
# A link's /ActualText replaces its icon and its label with its target.
LINK_TARGET = re.compile(r".[@.:]|\d\d")
LINK_SCHEMES = ("mailto:", "tel:")
MIN_SPACE_WIDTH_EM = 0.17
MAX_KERNING = 0.5
MAX_GLYPH_GAP = 1.0
MIN_NAME_FONT_SIZE = 18.0
CASED_LETTERS = regex.compile(r"\p{Cased}{3}")


def translate_symbols(text: str, text_object: TextObject) -> str:
    """Return the text that a reader sees: "" for an icon, and "•" for a dingbat."""
    if text_object.is_clipped:
        return ""
    if text.startswith(LINK_SCHEMES) and text[-1] != ":":
        return text.partition(":")[2]
    if text_object.font.is_symbolic and not LINK_TARGET.search(text[:-1]):
        return "•" if text_object.font.is_dingbat and len(text) == 1 else ""
    if text[-1] in LINE_END_HYPHENS:
        return text[:-1] + "-"
    return "" if len(text) == 1 and not text.isprintable() and text != SOFT_HYPHEN else text


def build_token(text: str, left: float, right: float, text_object: TextObject) -> Token:
    text = translate_symbols(text, text_object)
    return Token(text, left, right, text_object.baseline, text_object.style, text_object.is_painted)


def measure_gaps(reader: CharacterReader) -> list[float]:
    """Return the gap after each character. The letters of a ligature share one box."""
    lefts = np.array(reader.lefts)
    gaps = lefts[1:] - reader.rights[:-1]
    is_forward = lefts[1:] >= lefts[:-1]
    return list(np.where(is_forward, np.maximum(gaps, -MAX_KERNING), gaps).tolist())


class WordReader:
    def __init__(self, reader: CharacterReader) -> None:
        self._reader = reader
        self._gaps = measure_gaps(reader)

    def read_tokens(self) -> list[Token]:
        """Return the words of the page in content order."""
        tokens: list[Token] = []
        for line in LINE.finditer(self._reader.text):
            words = self._read_line(*line.span())
            # PDFium can take a sparse page for vertical text, and end a line after each glyph.
            if tokens and words and abs(words[0].left - tokens[-1].right) < MAX_GLYPH_GAP:
                words[0].has_space_before = False
            tokens += words
        return tokens

    def _read_line(self, line_start: int, line_end: int) -> list[Token]:
        get_object = self._reader.get_object
        line_object = get_object(line_start)
        is_one_object = get_object(line_end - 1) is line_object
        tokens = []
        for match in WORD.finditer(self._reader.text, line_start, line_end):
            start, end = match.span()
            text_object = line_object if is_one_object else get_object(start)
            has_one_style = is_one_object or self._has_one_style(match[0], end, text_object)
            is_uniform = has_one_style and not self._has_gap(start, end, text_object.style.size)
            if is_uniform or not text_object.is_upright:
                tokens.append(self._read_token(start, end, text_object))
            else:
                tokens.extend(self._split_word(start, end))
        return tokens

    def _has_gap(self, start: int, end: int, size: float) -> bool:
        gaps = self._gaps[start : end - 1]
        return bool(gaps) and (max(gaps) > MIN_SPACE_WIDTH_EM * size or min(gaps) < -size)

    def _has_one_style(self, word: str, end: int, text_object: TextObject) -> bool:
        # Reading a style is slow, and it rarely changes among lowercase letters.
        is_plain = word.isalpha() and word[1:].islower() and not text_object.font.is_symbolic
        return is_plain or self._reader.get_object(end - 1) == text_object

    def _read_token(self, start: int, end: int, text_object: TextObject) -> Token:
        reader = self._reader
        token = build_token(
            reader.text[start:end], reader.lefts[start], reader.rights[end - 1], text_object
        )
        token.has_space_before = True
        token.letter_gap = sum(self._gaps[start : end - 1]) / (end - start - 1 or 1)
        return token

    def _is_name_boundary(self, index: int) -> bool:
        """Templates print a large name with no space, and change the style at the family name."""
        before, after = (self._reader.get_object(i).style for i in (index - 1, index))
        letters = self._reader.text[max(0, index - 2) : index + 1]
        if min(before.size, after.size) < MIN_NAME_FONT_SIZE or not CASED_LETTERS.fullmatch(
            letters
        ):
            return False
        starts_word = letters[1].islower() and letters[2].isupper()
        return before.is_bold != after.is_bold or (before != after and starts_word)

    def _split_word(self, start: int, end: int) -> list[Token]:
        """Split at each change of style, and at each narrow space that PDFium missed."""
        get_object = self._reader.get_object
        has_space_by_start = {start: True}
        for index in range(start + 1, end):
            text_object = get_object(index)
            gap = self._gaps[index - 1] / text_object.style.size
            is_cjk = UNSPACED_CHARACTER.search(self._reader.text, index - 1, index + 1)
            has_space = abs(gap) > 1 or (gap > MIN_SPACE_WIDTH_EM and not is_cjk)
            if has_space or text_object != get_object(index - 1):
                has_space_by_start[index] = has_space or self._is_name_boundary(index)
        tokens = []
        for run_start, run_end in pairwise([*has_space_by_start, end]):
            tokens.append(self._read_token(run_start, run_end, get_object(run_start)))
            tokens[-1].has_space_before = has_space_by_start[run_start]
        return tokens
