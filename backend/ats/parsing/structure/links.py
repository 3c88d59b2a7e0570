"""Writes out the addresses behind labels such as "LinkedIn", which an export would lose."""

import re
from urllib.parse import unquote

from ats.contacts import find_urls
from ats.document import SectionKind
from ats.parsing.limits import MAX_LINK_LENGTH
from ats.parsing.model import Link, Paragraph
from ats.parsing.structure.drafts import SectionDraft
from ats.parsing.text import clean_text

WEB_URL = re.compile(r"https?://(?:www\.)?(?P<address>\S+?)/?(?:\?utm_\S*)?")
MAP_ADDRESS = re.compile(r"\bmaps?\b|openstreetmap")
# Up to three words, or a user name.
LABEL = re.compile(r"\W*(?P<words>[^\W\d]+(?: [^\W\d]+){0,2}|[^\W\d][\w-]+)\W*")


def format_link(label: str, address: str) -> str:
    if MAP_ADDRESS.search(address):
        return label
    if label.casefold() not in address.casefold():
        return f"{label}: {address}"
    is_profile = "/" in address  # An employer's name links to its home page.
    return address if is_profile else label


def expand_link(lines: list[Paragraph], link: Link) -> None:
    """Add link's address to the first of lines that has its label."""
    label_match = LABEL.fullmatch(clean_text(link.label))
    url_match = WEB_URL.fullmatch(link.url) if len(link.url) <= MAX_LINK_LENGTH else None
    if not label_match or not url_match:
        return
    label, address = label_match["words"], clean_text(unquote(url_match["address"]))
    if any(address.casefold() in url.casefold() for line in lines for url in find_urls(line.text)):
        return
    label_pattern = re.compile(rf"(?<![\w./-])@?{re.escape(label)}(?![\w.@:-])")
    for line in lines:
        if match := label_pattern.search(line.text):
            line.text = (
                line.text[: match.start()] + format_link(label, address) + line.text[match.end() :]
            )
            return


def expand_contact_links(
    drafts: list[SectionDraft], links: list[Link], name: Paragraph | None
) -> None:
    contact_drafts = [draft for draft in drafts if draft.kind is SectionKind.CONTACT]
    lines = [line for draft in contact_drafts for line in draft.paragraphs if line is not name]
    for link in links:
        expand_link(lines, link)
