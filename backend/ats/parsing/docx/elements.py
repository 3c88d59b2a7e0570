"""WordprocessingML element names and traversal."""

from collections.abc import Collection, Iterator
from typing import TypeAlias

from docx.oxml.xmlchemy import BaseOxmlElement

Element: TypeAlias = BaseOxmlElement

W = "{http://schemas.openxmlformats.org/wordprocessingml/2006/main}"
R = "{http://schemas.openxmlformats.org/officeDocument/2006/relationships}"
WP = "{http://schemas.openxmlformats.org/drawingml/2006/wordprocessingDrawing}"
DRAWING_ML = "{http://schemas.openxmlformats.org/drawingml/2006/main}"
VML = "{urn:schemas-microsoft-com:vml}"
COMPATIBILITY = "{http://schemas.openxmlformats.org/markup-compatibility/2006}"

# Tracked deletions, the second copy of a shape for old versions of Word, and ruby annotations.
SKIPPED_TAGS = frozenset({f"{W}del", f"{W}moveFrom", f"{COMPATIBILITY}Fallback", f"{W}rt"})
PROPERTY_TAGS = frozenset({f"{W}pPr", f"{W}rPr", f"{W}tblPr", f"{W}trPr", f"{W}tcPr"})


def iterate_content(parent: Element, tags: Collection[str]) -> Iterator[Element]:
    """Yield the outermost descendants with one of tags.

    This looks through wrappers such as content controls, hyperlinks and tracked insertions.
    """
    for child in parent:
        if child.tag in tags:
            yield child
        elif child.tag not in SKIPPED_TAGS and child.tag not in PROPERTY_TAGS:
            yield from iterate_content(child, tags)


def get_value(parent: Element, path: str, attribute: str = "val") -> str | None:
    """Return an attribute of the element at path, such as "pPr/pStyle"."""
    element = parent.find(W + path.replace("/", f"/{W}"))
    return None if element is None else element.get(W + attribute)


def parse_integer(value: str | None, default: int = 0, base: int = 10) -> int:
    try:
        return int((value or "")[:12].partition(".")[0], base)
    except ValueError:
        return default
