"""Tokens for scripts whose order and spaces PDFium gets right. Measures words, not characters."""

import re

from ats.parsing.pdf.characters import CharacterReader, TextObject
from ats.parsing.pdf.model import Token

# PDFium replaces a line-end hyphen and the line break after it with one of these.
LINE_END_HYPHENS = "\x02\ufffe"
WORD = re.compile(rf"[^ \t\r\n\xa0\u3000{LINE_END_HYPHENS}]+[{LINE_END_HYPHENS}]?")
# Word maps the bullets of its Symbol and Wingdings fonts to the private use area; the others
# are the bullet's code in fonts that have no Unicode mapping.
UNMAPPED_BULLETS = frozenset("\uf0b7\uf0a7\uf0a8\uf0d8\uf0fc\uf076\uf06e\x7f\x88\x0f")
MAX_CHARACTER_WIDTH_EM = 1.3


def translate_symbols(text: str, text_object: TextObject) -> str:
    if text_object.font.is_icon:
        return ""
    if text in UNMAPPED_BULLETS or text_object.font.is_dingbat:
        return "•" if len(text) == 1 else ""
    if text[-1] in LINE_END_HYPHENS:
        return text[:-1] + "-"
    return "" if len(text) == 1 and not text.isprintable() and text != "\xad" else text


def read_token(reader: CharacterReader, start: int, end: int, text_object: TextObject) -> Token:
    left, right = reader.get_extent(start)
    letter_gap = 0.0
    if end - start > 1:
        letter_gap = reader.get_extent(start + 1)[0] - right
        right = reader.get_extent(end - 1)[1]
    text = translate_symbols(reader.text[start:end], text_object)
    style, _, is_painted, _, baseline = text_object
    return Token(text, left, right, baseline, style, is_painted, True, letter_gap)


def split_word(reader: CharacterReader, start: int, end: int) -> list[Token]:
    """Return a token for each run of adjacent characters that share a style and a baseline."""
    starts = [start]
    for index in range(start + 1, end):
        text_object = reader.get_object(index)
        gap = reader.get_extent(index)[0] - reader.get_extent(index - 1)[1]
        if text_object != reader.get_object(index - 1) or abs(gap) > text_object.style.size:
            starts.append(index)
    tokens = [
        read_token(reader, run_start, run_end, reader.get_object(run_start))
        for run_start, run_end in zip(starts, [*starts[1:], end], strict=True)
    ]
    for token in tokens[1:]:
        token.has_space_before = False
    return tokens


def read_words(reader: CharacterReader) -> list[Token]:
    """Return the words of a page in content order."""
    tokens = []
    for match in WORD.finditer(reader.text):
        start, end = match.span()
        text_object = reader.get_object(start)
        token = read_token(reader, start, end, text_object)
        max_width = (end - start) * text_object.style.size * MAX_CHARACTER_WIDTH_EM
        is_uniform = end - start == 1 or (
            0 < token.right - token.left < max_width and reader.get_object(end - 1) == text_object
        )
        if is_uniform or not text_object.is_upright:
            tokens.append(token)
        else:
            tokens.extend(split_word(reader, start, end))
    return tokens
