from collections.abc import Iterable
from itertools import islice

from ats.document import Cv, ParserRisk, SourceLayout
from ats.language import detect_language
from ats.parsing.docx.extract import extract_docx
from ats.parsing.errors import DocumentError, DocumentErrorCode
from ats.parsing.file_type import FileType, detect_file_type
from ats.parsing.limits import MAX_LINE_COUNT, check_content_size
from ats.parsing.model import ExtractedDocument
from ats.parsing.pdf.extract import extract_pdf
from ats.parsing.structure.sections import build_sections
from ats.parsing.text import REPLACEMENT_CHARACTER

MIN_LETTER_COUNT = 30
MAX_UNREADABLE_SHARE = 0.1
MIN_LEGIBLE_FONT_SIZE = 7.0
MAX_SAMPLE_COUNT = 5
MAX_SAMPLE_LENGTH = 120


def check_text_layer(text: str) -> None:
    """Reject a scan with only a watermark, and text whose fonts have no Unicode mapping."""
    first_letters = list(islice(filter(str.isalpha, text), MIN_LETTER_COUNT))
    is_garbled = text.count(REPLACEMENT_CHARACTER) > MAX_UNREADABLE_SHARE * len(text)
    if len(first_letters) < MIN_LETTER_COUNT or is_garbled:
        raise DocumentError(DocumentErrorCode.NO_TEXT_LAYER)


def select_samples(texts: Iterable[str]) -> tuple[str, ...]:
    samples = (text[:MAX_SAMPLE_LENGTH] for text in texts if sum(map(str.isalpha, text)) > 1)
    return tuple(dict.fromkeys(samples))[:MAX_SAMPLE_COUNT]


def describe_layout(document: ExtractedDocument, text: str) -> SourceLayout:
    return SourceLayout(
        page_count=document.page_count,
        parser_risks=tuple(risk for risk in ParserRisk if risk in document.risks),
        tiny_text_samples=select_samples(
            item.text for item in document.paragraphs if item.style.size < MIN_LEGIBLE_FONT_SIZE
        ),
        hidden_text_samples=select_samples(document.hidden_texts),
        unreadable_character_count=text.count(REPLACEMENT_CHARACTER),
    )


def parse_cv(content: bytes) -> Cv:
    """Parse a PDF or DOCX, or raise DocumentError. Not thread-safe, because PDFium is not."""
    is_pdf = detect_file_type(content) is FileType.PDF
    document = extract_pdf(content) if is_pdf else extract_docx(content)
    paragraphs = document.paragraphs + document.margin_paragraphs
    check_content_size(len(paragraphs), MAX_LINE_COUNT)
    text = "\n".join(paragraph.text for paragraph in paragraphs)
    check_text_layer(text)
    return Cv(detect_language(text), build_sections(document), describe_layout(document, text))
