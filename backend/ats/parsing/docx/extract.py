import re
from collections.abc import Iterator
from itertools import islice

from docx.document import Document
from docx.opc.constants import CONTENT_TYPE
from docx.opc.part import XmlPart
from docx.oxml.parser import parse_xml

from ats.document import ParserRisk
from ats.parsing.docx.archive import open_document
from ats.parsing.docx.blocks import BlockReader
from ats.parsing.docx.elements import WP, Element, R, W, parse_integer
from ats.parsing.docx.styles import StyleSheet, is_colored_fill
from ats.parsing.limits import MAX_LINK_COUNT, check_page_count
from ats.parsing.model import ExtractedDocument, Link, Paragraph
from ats.parsing.vocabulary import PAGE_NUMBER

STORED_PAGE_COUNT = re.compile(rb"<(?:\w{1,20}:)?Pages>(\d{1,9})<")


def list_xml_parts(document: Document, content_type: str) -> list[Element]:
    return [
        part.element
        for part in document.part.related_parts.values()
        if isinstance(part, XmlPart) and part.content_type == content_type
    ]


def read_page_count(document: Document) -> int | None:
    """Return the page count that the word processor stored, if any."""
    for part in document.part.package.iter_parts():
        if part.content_type == CONTENT_TYPE.OFC_EXTENDED_PROPERTIES:
            match = STORED_PAGE_COUNT.search(part.blob)
            return (int(match[1]) or None) if match else None
    return None


def iterate_links(document: Document) -> Iterator[Link]:
    """Yield the hyperlinks of the headers, the footers and the body."""
    for part in [*document.part.related_parts.values(), document.part]:
        if isinstance(part, XmlPart):
            for element in part.element.iter(f"{W}hyperlink"):
                if relationship := part.rels.get(element.get(f"{R}id", "")):
                    yield Link(element.text or "", relationship.target_ref or "")


def has_page_background(root: Element) -> bool:
    """Return whether a page color or a floating shape could be behind any of the text."""
    colors = [background.get(f"{W}color") for background in root.iter(f"{W}background")]
    has_shape = next(root.iter(f"{WP}anchor", f"{W}pict"), None) is not None
    return has_shape or any(map(is_colored_fill, colors))


def has_section_columns(root: Element) -> bool:
    return any(parse_integer(columns.get(f"{W}num")) > 1 for columns in root.iter(f"{W}cols"))


def remove_repetitions(
    margin_paragraphs: list[Paragraph], body: list[Paragraph]
) -> list[Paragraph]:
    body_texts = {paragraph.text for paragraph in body}
    unique = {paragraph.text: paragraph for paragraph in margin_paragraphs}
    return [paragraph for text, paragraph in unique.items() if text not in body_texts]


def extract_docx(content: bytes) -> ExtractedDocument:
    document = open_document(content)
    page_count = read_page_count(document)
    check_page_count(page_count or 0)
    style_roots = list_xml_parts(document, CONTENT_TYPE.WML_STYLES) or [parse_xml("<styles/>")]
    margin_roots = [
        *list_xml_parts(document, CONTENT_TYPE.WML_HEADER),
        *list_xml_parts(document, CONTENT_TYPE.WML_FOOTER),
    ]
    has_background = any(map(has_page_background, [document.element, *margin_roots]))

    reader = BlockReader(StyleSheet(style_roots[0]))
    paragraphs = reader.read_part(document.element, has_background=has_background)
    margin_paragraphs = [
        paragraph
        for root in margin_roots
        for paragraph in reader.read_part(root, has_background=has_background)
        if not PAGE_NUMBER.fullmatch(paragraph.text)
    ]
    risks = set(reader.risks)
    if margin_paragraphs:
        risks.add(ParserRisk.HEADERS_FOOTERS)
    if has_section_columns(document.element):
        risks.add(ParserRisk.COLUMNS)
    return ExtractedDocument(
        paragraphs=paragraphs,
        margin_paragraphs=remove_repetitions(margin_paragraphs, paragraphs),
        hidden_texts=reader.hidden_texts,
        links=list(islice(iterate_links(document), MAX_LINK_COUNT)),
        risks=risks,
        page_count=page_count,
    )
