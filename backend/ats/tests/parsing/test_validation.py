import pickle
import zipfile
from io import BytesIO

import docx
import pytest
from reportlab.lib.pdfencrypt import StandardEncryption
from reportlab.lib.utils import ImageReader

from ats.parsing import DocumentError, DocumentErrorCode, detect_file_type, parse_cv
from ats.tests.parsing.builders import (
    PdfBuilder,
    build_png,
    list_names,
    replace_part,
    save_docx,
    start_docx,
    start_pdf,
)

OLE_HEADER = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(504)


def get_error(content):
    with pytest.raises(DocumentError) as error_info:
        parse_cv(content)
    return error_info.value


def build_pdf_with_pages(page_count):
    builder = start_pdf()
    for _ in range(page_count - 1):
        builder.add_page().add_bullet("Ran the night shift")
    return builder.build()


def build_spreadsheet():
    output = BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr("xl/workbook.xml", "<workbook/>")
    return output.getvalue()


def test_detects_pdf():
    assert detect_file_type(start_pdf().build()) == "pdf"


def test_detects_docx():
    assert detect_file_type(save_docx(start_docx())) == "docx"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "empty_file", id="empty"),
        pytest.param(b"Maya Reid", "unsupported_file_type", id="text"),
        pytest.param(build_spreadsheet(), "unsupported_file_type", id="xlsx"),
        pytest.param(OLE_HEADER + "WordDocument".encode("utf-16-le"), "legacy_doc_file", id="doc"),
        pytest.param(
            OLE_HEADER + "EncryptedPackage".encode("utf-16-le"),
            "encrypted_file",
            id="encrypted docx",
        ),
        pytest.param(b"%PDF-1.7\n1 0 obj", "corrupt_file", id="truncated pdf"),
        pytest.param(build_spreadsheet()[:40], "corrupt_file", id="truncated zip"),
    ],
)
def test_names_the_cause_of_an_unreadable_file(content, expected_code):
    assert get_error(content).code == expected_code


def test_rejects_pdf_that_needs_a_password():
    assert get_error(PdfBuilder(encrypt="secret").add_contact().build()).code == "encrypted_file"


def test_reads_pdf_that_only_restricts_editing():
    encryption = StandardEncryption("", ownerPassword="secret", canModify=0)

    assert list_names(PdfBuilder(encrypt=encryption).add_contact().parse()) == ["Maya Reid"]


def test_rejects_scan_with_only_a_watermark():
    builder = PdfBuilder().add_lines("Scanned with a phone")
    builder.canvas.drawImage(ImageReader(build_png()), 0, 0, 595, 700)

    assert get_error(builder.build()).code == "no_text_layer"


def test_rejects_docx_with_only_a_picture():
    document = docx.Document()
    document.add_picture(build_png())

    assert get_error(save_docx(document)).code == "no_text_layer"


def test_accepts_six_pages():
    assert parse_cv(build_pdf_with_pages(6)).layout.page_count == 6


def test_rejects_seven_pages():
    error = get_error(build_pdf_with_pages(7))

    assert (error.code, error.params) == ("too_many_pages", {"count": 7, "limit": 6})


def test_rejects_docx_by_its_stored_page_count():
    properties = "<Properties><Pages>8</Pages></Properties>"

    error = get_error(replace_part(save_docx(start_docx()), "docProps/app.xml", properties))

    assert (error.code, error.params) == ("too_many_pages", {"count": 8, "limit": 6})


def test_rejects_docx_by_its_text_length():
    document = start_docx()
    for _ in range(70):
        document.add_paragraph("word " * 200)

    assert get_error(save_docx(document)).code == "too_much_text"


def test_rejects_docx_by_its_decompressed_size():
    content = replace_part(save_docx(start_docx()), "word/document.xml", bytes(50_000_000))

    assert get_error(content).code == "too_much_text"


def test_rejects_pdf_by_its_decompressed_size(monkeypatch):
    monkeypatch.setattr("reportlab.rl_config.useA85", 0)
    builder = start_pdf()
    builder.canvas.addLiteral("0 0 m 1 1 l S\n" * 3_500_000)

    assert get_error(builder.build()).code == "too_much_text"


def test_rejects_docx_with_malformed_xml():
    content = replace_part(save_docx(start_docx()), "word/document.xml", "<w:document")

    assert get_error(content).code == "corrupt_file"


def test_error_can_be_pickled():
    error = DocumentError(DocumentErrorCode.TOO_MANY_PAGES, {"count": 8, "limit": 6})

    assert pickle.loads(pickle.dumps(error)).params == {"count": 8, "limit": 6}
