import html
import re

from selectolax.lexbor import LexborHTMLParser

# Only known tags mark a description as HTML, so `List<String>` in plain text survives.
HTML_TAG = re.compile(
    r"</(?:p|div|li|[uo]l|h[1-6]|span|strong|em|[abiu]|td)>|<(?:br\s*/?|p|li)>", re.IGNORECASE
)
PARAGRAPH_SELECTOR = "p, ul, ol, table, h1, h2, h3, h4, h5, h6, section, blockquote"
LINE_SELECTOR = "br, div, tr, dt, dd"

# Markers that survive the collapsing of the source's own white space.
LINE_BREAK = "\u2028"
PARAGRAPH_BREAK = "\u2029"
BULLET = "• "


def decode_entities(text: str) -> str:
    """Decode only entities with a semicolon: `html.unescape` also changes `&copy=1` in a URL."""
    return re.sub(r"&#?\w{1,32};", lambda entity: html.unescape(entity[0]), text)


def convert_html_to_text(description: str) -> str:
    """Return description as plain text with its paragraphs and list items."""
    if not HTML_TAG.search(description):
        # Some feeds escape their HTML once more.
        description = decode_entities(description)
    if not HTML_TAG.search(description):
        return description.replace("\r\n", "\n")

    tree = LexborHTMLParser(description)
    tree.strip_tags(["head", "script", "style"])
    for selector, prefix, suffix in [
        (PARAGRAPH_SELECTOR, PARAGRAPH_BREAK, PARAGRAPH_BREAK),
        (LINE_SELECTOR, LINE_BREAK, LINE_BREAK),
        ("li", LINE_BREAK + BULLET, LINE_BREAK),
        ("td, th", " ", " "),
    ]:
        for node in tree.css(selector):
            node.insert_before(prefix)
            node.insert_after(suffix)
    text = re.sub(r"\s+", collapse_white_space, tree.text())
    return re.sub(r"•\n+", BULLET, text).strip()


def collapse_white_space(run: re.Match[str]) -> str:
    if PARAGRAPH_BREAK in run[0]:
        return "\n\n"
    return "\n" if LINE_BREAK in run[0] else " "
