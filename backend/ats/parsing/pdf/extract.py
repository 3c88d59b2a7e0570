from ats.document import ParserRisk
from ats.parsing.errors import DocumentError, DocumentErrorCode
from ats.parsing.model import MIN_PICTURE_SIZE, ExtractedDocument
from ats.parsing.pdf.flows import Flow, order_flows
from ats.parsing.pdf.margins import find_margin_fragments, remove_repetitions
from ats.parsing.pdf.model import Fragment
from ats.parsing.pdf.pages import Page, read_pdf
from ats.parsing.pdf.paragraphs import build_paragraphs
from ats.parsing.structure.appearance import find_body_style
from ats.parsing.structure.heading_styles import find_styled_headings
from ats.parsing.vocabulary import PAGE_NUMBER


def find_risks(
    pages: list[Page], flows: list[Flow], margin_text: list[Fragment]
) -> set[ParserRisk]:
    images = [image for page in pages for image in page.graphics.images]
    is_present = {
        ParserRisk.COLUMNS: any(flow.is_column for flow in flows),
        ParserRisk.TABLES: any(page.has_table for page in pages),
        ParserRisk.IMAGES: any(min(box.width, box.height) >= MIN_PICTURE_SIZE for box in images),
        ParserRisk.HEADERS_FOOTERS: bool(margin_text),
    }
    return {risk for risk in is_present if is_present[risk]}


def mark_headings(fragments: list[Fragment]) -> None:
    heading_indices = find_styled_headings(fragments)
    for index, fragment in enumerate(fragments):
        fragment.is_heading = index in heading_indices


def extract_pdf(content: bytes) -> ExtractedDocument:
    pages, producer = read_pdf(content)
    fragments = [fragment for page in pages for fragment in page.fragments]
    if not fragments:
        raise DocumentError(DocumentErrorCode.NO_TEXT_LAYER)
    margin_fragments = find_margin_fragments(pages, find_body_style(fragments).size)
    excluded = set(margin_fragments)
    body_pages = [[item for item in page.fragments if item not in excluded] for page in pages]
    body = [fragment for page_fragments in body_pages for fragment in page_fragments]
    mark_headings(body)

    page_width = pages[0].frame.width
    right_margin = page_width - min(fragment.left for fragment in fragments)
    flows = order_flows(body_pages, page_width, right_margin)
    if len(flows) > 1:  # Reading order shows which lines are entry titles under a heading.
        mark_headings([fragment for flow in flows for fragment in flow.fragments])
    margin_text = [item for item in margin_fragments if not PAGE_NUMBER.fullmatch(item.text)]
    unique_margin_text = remove_repetitions(margin_text, body)
    margin_flows = [Flow(unique_margin_text, page_width)] if unique_margin_text else []
    return ExtractedDocument(
        paragraphs=build_paragraphs(flows, producer),
        margin_paragraphs=build_paragraphs(margin_flows, producer),
        hidden_texts=[fragment.text for page in pages for fragment in page.hidden_fragments],
        links=pages[0].links,
        risks=find_risks(pages, flows, margin_text),
        page_count=len(pages),
    )
