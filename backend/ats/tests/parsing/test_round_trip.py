"""A single-column CV printed by Chromium, as an export is, parses back line for line.

Each line of samples/LANGUAGE.txt starts with # for a heading, or with the initial of its kind.
"""

import html
import shutil
import subprocess
from io import BytesIO
from pathlib import Path

import pypdfium2 as pdfium
import pytest

from ats.document import SourceLayout
from ats.language import SUPPORTED_LANGUAGES
from ats.parsing import parse_cv

HTML_BY_PREFIX = {
    "N": "<h1>{}</h1>",
    "#": "<h2>{}</h2>",
    "E": "<p><b>{}</b></p>",
    "B": "<ul><li>{}</li></ul>",
    "T": "<p><bdi>{}</bdi></p>",
}
BASE_CSS = """
@page { size: A4; margin: 18mm }
main { break-before: page } main:lang(ko) { word-break: keep-all }
h2 { font-size: 13pt } p, ul { margin: 3pt 0 }
"""
CSS_BY_DESIGN = {
    "ruled": """main { font: 10.5pt/1.4 'Noto Sans', 'Noto Sans Arabic', sans-serif }
        h2 { border-bottom: 1px solid }""",
    "banded": """main { font: 11pt/1.5 'Noto Serif', 'Noto Naskh Arabic', serif }
        h2 { background: #e4ecf7; padding: 3pt 6pt }""",
}


def read_sample(language):
    return (Path(__file__).parent / "samples" / f"{language}.txt").read_text("utf-8").splitlines()


def render_sample(language):
    lines = read_sample(language)
    body = "".join(HTML_BY_PREFIX[line[0]].format(html.escape(line[2:])) for line in lines)
    return f'<main lang="{language}" dir="{"rtl" if language == "ar" else "ltr"}">{body}</main>'


def print_html(markup, output_directory):
    executable = shutil.which("chromium") or shutil.which("chromium-browser") or "google-chrome"
    html_path, pdf_path = output_directory / "cv.html", output_directory / "cv.pdf"
    html_path.write_text(markup, "utf-8")
    options = ["--headless", "--no-sandbox", "--no-pdf-header-footer", f"--print-to-pdf={pdf_path}"]
    subprocess.run([executable, *options, html_path], check=True, capture_output=True, timeout=120)
    return pdf_path


def extract_page(document, page_index):
    output = BytesIO()
    with pdfium.PdfDocument.new() as single_page:
        single_page.import_pages(document, [page_index])
        single_page.save(output)
    return output.getvalue()


def format_lines(cv):
    lines = []
    for section in cv.sections:
        if section.heading:
            lines.append(f"# {section.heading}")
        lines.extend(f"{item.kind[0].upper()} {item.text}" for item in section.items)
    return lines


@pytest.fixture(scope="module", params=CSS_BY_DESIGN)
def pdf_by_language(request, tmp_path_factory):
    """Print one page per language in a single Chromium run."""
    head = f'<meta charset="utf-8"><style>{BASE_CSS}{CSS_BY_DESIGN[request.param]}</style>'
    markup = head + "".join(map(render_sample, SUPPORTED_LANGUAGES))
    with pdfium.PdfDocument(print_html(markup, tmp_path_factory.mktemp("print"))) as document:
        return {
            language: extract_page(document, index)
            for index, language in enumerate(SUPPORTED_LANGUAGES)
        }


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_every_line_returns_in_order(pdf_by_language, language):
    cv = parse_cv(pdf_by_language[language])

    assert format_lines(cv) == read_sample(language)
    assert cv.language == language
    assert cv.layout == SourceLayout(page_count=1)


def test_white_text_on_gradient_is_visible(tmp_path):
    style = "<style>main { color: white; background: linear-gradient(navy, teal) }</style>"
    pdf_path = print_html(f'<meta charset="utf-8">{style}{render_sample("en")}', tmp_path)

    assert format_lines(parse_cv(pdf_path.read_bytes())) == read_sample("en")
