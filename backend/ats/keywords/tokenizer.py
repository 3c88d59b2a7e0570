"""The tokenizer for job posts, CVs, catalog labels and search queries."""

import re
import string
import unicodedata
from dataclasses import dataclass
from functools import cached_property, lru_cache
from itertools import pairwise

WORD_CACHE_SIZE = 50_000

HAN = "\u3005\u3400-\u4dbf\u4e00-\u9fff"
HIRAGANA = "\u3041-\u3096"
KATAKANA = "\u30a1-\u30fa\u30fc"
HANGUL = "\uac00-\ud7a3"
ARABIC = "\u0621-\u065f\u066e-\u06d3"
CYRILLIC = "\u0400-\u04ff"
DEVANAGARI = "\u0900-\u0963"
CJK = HAN + HIRAGANA + KATAKANA + HANGUL

SENTENCE_END = re.compile(r"[\n\r•●▪■◆!?。।؟]|\.[\s)]")

_ACCENTS = "\u0300-\u036f\u0640\u064b-\u065f\u0670"  # With Arabic vowel marks and tatweel.
_TOKEN = re.compile(
    rf"""(
        [A-Za-z]++ (?=[ ,.])                                       # The usual case, for speed.
      | [{CJK}&]
      | [{ARABIC}]++                                               # Also before a Latin word.
      | [A-Za-z]{{5,}}+ (?=\d{{3}})                                # TOEIC600, Excel2019
      | (?: [^\W_{CJK}]++ | [{_ACCENTS}{DEVANAGARI}]++ )++
        (?: \+\+ | (?<=[CcFf])\# | (?<=[A-Za-z])\+(?!\w) )?        # C++, C#, Security+
      | (?: \.NET | \.Net | (?: (?<!\w) | (?<=(?i:asp|ado)) | (?<=(?i:vb)) ) \.net ) (?![A-Za-z])
    )""",
    re.VERBOSE,
)
_ACCENT = re.compile(f"[{_ACCENTS}]")
_CJK_RUN = re.compile(f"([{CJK}]+)")
_IGNORED_CHARACTER = re.compile("[™\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
_LINK = re.compile(r"(?<![\w.+-])(?:https?://|www\.|[\w.+-]++@)[!-~]+", re.ASCII)
_PHRASE_SEPARATOR = re.compile(r"[ \t]*|[.'\u2019\u00b7\u30fb_*:\u2013]|[-\u2010] ?| ?/ ?")
_LETTER_VARIANTS = str.maketrans(
    {"\u0649": "\u064a", "\u0629": "\u0647", "œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "&": "and"}
)


@dataclass(frozen=True)
class Tokens:
    """The words of a text. Each Chinese, Japanese or Korean character is one word."""

    words: list[str]
    normalized_words: list[str]
    separators: list[str]  # separators[index] precedes words[index]; the last one ends the text.

    @cached_property
    def distinct_words(self) -> frozenset[str]:
        return frozenset(self.normalized_words)

    def get_text(self, start: int, end: int) -> str:
        """Return words[start:end] as written, with the separators between them."""
        following = (self.separators[index] + self.words[index] for index in range(start + 1, end))
        return self.words[start] + "".join(following)

    def continues_phrase(self, index: int) -> bool:
        """Return whether words[index] follows a word with no list or sentence punctuation."""
        if not 0 < index < len(self.words):
            return False
        separator = self.separators[index]
        return separator in " " or _PHRASE_SEPARATOR.fullmatch(separator) is not None

    def is_phrase(self, start: int, end: int) -> bool:
        """Return whether words[start:end] has no list or sentence punctuation inside."""
        has_only_spaces = not "".join(self.separators[start + 1 : end]).strip(" ")
        return has_only_spaces or all(map(self.continues_phrase, range(start + 1, end)))

    def starts_sentence(self, index: int) -> bool:
        """Return whether words[index] starts the text, a line, a bullet or a sentence."""
        if index <= 0:
            return True
        separator = self.separators[index]
        if separator != ". ":
            return SENTENCE_END.search(separator) is not None
        previous_word = self.words[index - 1]
        is_initial = len(previous_word) == 1 and previous_word in string.ascii_letters
        return not is_initial and not self.words[index].islower()


def tokenize(text: str) -> Tokens:
    """Split text into words, keeping C++, C# and .NET whole."""
    parts = _TOKEN.split(_normalize_text(text))
    words = parts[1::2]
    return Tokens(words, list(map(normalize_word, words)), parts[::2])


@lru_cache(maxsize=WORD_CACHE_SIZE)
def normalize_word(word: str) -> str:
    """Fold the case, accents and Arabic letter variants of word."""
    if word.isascii() and word != "&":
        return word.lower()
    unaccented_word = _ACCENT.sub("", unicodedata.normalize("NFD", word.casefold()))
    return unicodedata.normalize("NFC", unaccented_word).translate(_LETTER_VARIANTS)


def remove_links(text: str) -> str:
    """Replace each URL and e-mail address with a separator that ends a phrase."""
    return "\n".join(
        _LINK.sub(";", line) if "://" in line or "www." in line or "@" in line else line
        for line in text.split("\n")
    )


def is_cjk(word: str) -> bool:
    return _CJK_RUN.match(word) is not None


def split_search_terms(text: str) -> list[str]:
    """Return the normalized words of text, with each CJK run as overlapping bigrams."""
    terms: list[str] = []
    for part in _CJK_RUN.split(_normalize_text(text)):
        if is_cjk(part):
            terms += [first + second for first, second in pairwise(part)] or [part]
        else:
            terms += filter(None, tokenize(part).normalized_words)
    return terms


def _normalize_text(text: str) -> str:
    return unicodedata.normalize("NFKC", _IGNORED_CHARACTER.sub("", text))
