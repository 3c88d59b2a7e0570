"""Character-level helpers that do not depend on the file type."""

import re
import unicodedata

REPLACEMENT_CHARACTER = "\ufffd"
SOFT_HYPHEN = "\xad"
BULLET_GLYPHS = "•◦‣⁃∙·・･▪▫■□●○◆◇♦❖►▶▸▹▷➢➣➤➔→⇒✓✔☑★☆✦✧❑❒⚫⚬∘⋄⋆◾◼⦁›ㆍ▣▢◈◉❏❯➜➡➥➧✅✱"
# These also have other meanings ("-5%", "*nix"), so they are markers only before a space.
AMBIGUOUS_BULLET_GLYPHS = "-–—−*∗>»"
BULLET_PREFIX = re.compile(
    rf"[{BULLET_GLYPHS}](?![{BULLET_GLYPHS}])\s*|[{AMBIGUOUS_BULLET_GLYPHS}]\s+|-(?=[^\W\d])"
)
LIST_NUMBER_PREFIX = re.compile(r"[(\[（]?(\d\d?)(?:[.)\]]\s+|[、）]\s*)")
SENTENCE_TERMINATORS = (".", "!", "?", "。", "！", "？", "।", "؟")

# Kangxi radicals, Latin ligatures and Arabic presentation forms.
COMPATIBILITY_FORMS = re.compile(r"[\u2e80-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]+")
INVISIBLE_CHARACTERS = re.compile(
    r"[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]"
)
UNREADABLE_CHARACTER = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\ufffe\uffff]|(?<=[^\W\d])[\ue000-\uf8ff](?=[^\W\d])"
)
TYPED_RULE = re.compile(r"[_.=─━-]{5,}")
ICON_CHARACTER = re.compile(r"[\ue000-\uf8ff\U000f0000-\U0010ffff]")


def clean_text(text: str) -> str:
    """Return text in NFC with single spaces, no icons, and U+FFFD for unreadable characters."""
    if not (text.isascii() and text.isprintable()):
        # The round trip combines surrogate pairs and replaces lone surrogates.
        text = text.encode("utf-16", "surrogatepass").decode("utf-16", "replace")
        text = COMPATIBILITY_FORMS.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
        text = UNREADABLE_CHARACTER.sub(REPLACEMENT_CHARACTER, INVISIBLE_CHARACTERS.sub("", text))
        text = unicodedata.normalize("NFC", ICON_CHARACTER.sub(" ", text))
    return " ".join(TYPED_RULE.sub(" ", text).split())


def split_bullet(text: str) -> tuple[bool, str]:
    """Return whether text starts with a bullet glyph, and the text after the glyph."""
    match = BULLET_PREFIX.match(text)
    return (True, text[match.end() :]) if match else (False, text)
