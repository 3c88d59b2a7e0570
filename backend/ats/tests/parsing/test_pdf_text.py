import pytest
from reportlab.lib.utils import ImageReader

from ats.parsing.pdf.bidi import reorder_rtl_line
from ats.parsing.text import clean_text
from ats.tests.parsing.builders import (
    PdfBuilder,
    build_png,
    list_headings,
    list_items,
    list_names,
    list_texts,
    start_pdf,
)

FULL_LINE = (
    "Cut picking errors across three regional warehouses by moving all stock control "
    "to a new system and"
)


def test_joins_wrapped_bullet():
    cv = start_pdf().add_bullet(FULL_LINE, "Power BI").add_bullet("Led a team").parse()

    assert list_items(cv) == [("bullet", f"{FULL_LINE} Power BI"), ("bullet", "Led a team")]


def test_joins_bullet_across_page_break():
    builder = start_pdf().add_bullet(FULL_LINE).add_page().add_lines("a dashboard", indent=12)

    assert list_items(builder.parse()) == [("bullet", f"{FULL_LINE} a dashboard")]


def test_keeps_short_lines_separate():
    cv = start_pdf("Skills").add_lines("Stock control and demand planning", "forecasting").parse()

    assert list_texts(cv, "skills") == ["Stock control and demand planning", "forecasting"]


@pytest.mark.parametrize(
    ("producer", "head", "tail", "expected_word"),
    [
        ("pdfTeX", "retrain-", "ing", "retraining"),
        ("pdfTeX", "cross-", "training", "cross-training"),
        ("pdfTeX", "SAP-", "certified", "SAP-certified"),
        ("pdfTeX", "night-", "shift", "night-shift"),
        ("Microsoft Word", "deliv-", "eries", "deliveries"),
        ("Microsoft Word", "next-morn-", "ing", "next-morning"),
        ("Microsoft Word", "night-", "shift", "night-shift"),
    ],
)
def test_resolves_line_end_hyphen(producer, head, tail, expected_word):
    builder = start_pdf().add_bullet(f"{FULL_LINE} {head}", tail)
    builder.canvas.setProducer(producer)

    assert list_texts(builder.parse(), "experience") == [f"{FULL_LINE} {expected_word}"]


def test_dash_at_start_of_wrapped_line_is_not_a_bullet():
    builder = start_pdf().add_bullet(f"{FULL_LINE} in 2019", "– 2021")

    assert list_items(builder.parse()) == [("bullet", f"{FULL_LINE} in 2019 – 2021")]


def test_recognizes_bullet_drawn_as_shape():
    builder = start_pdf().add_lines("Led a team", indent=12)
    builder.canvas.circle(54, builder.y + 3, 1.5, stroke=0, fill=1)

    assert list_items(builder.parse()) == [("bullet", "Led a team")]


def test_removes_dingbat_bullet():
    builder = start_pdf().add_lines("➤", font="ZapfDingbats").add_beside("Led a team", 68)

    assert list_items(builder.parse()) == [("bullet", "Led a team")]


@pytest.mark.parametrize("letter_spacing", [1, 3, 6])
def test_reads_letter_spaced_heading(letter_spacing):
    builder = PdfBuilder().add_contact()
    builder.canvas.setFont("Helvetica-Bold", 12)
    builder.canvas.drawString(50, 700, "WORK EXPERIENCE", charSpace=letter_spacing)
    builder.move_to(50, 695).add_bullet("Led a team")

    assert list_headings(builder.parse()) == ["WORK EXPERIENCE"]


def test_reads_small_cap_heading():
    builder = PdfBuilder().add_contact().move_to(50, 720).add_lines("E", size=16)
    builder.canvas.setFont("Helvetica", 12)
    builder.canvas.drawString(60.7, builder.y, "DUCATION")

    assert list_headings(builder.add_lines("BSc Logistics").parse()) == ["EDUCATION"]


def test_reads_name_in_two_weights():
    builder = PdfBuilder().add_lines("Maya", size=24)
    builder.canvas.setFont("Helvetica-Bold", 24)
    builder.canvas.drawString(115, builder.y, "Reid")

    assert list_names(builder.add_lines("maya.reid@example.com | Leeds, England").parse()) == [
        "Maya Reid"
    ]


def test_reads_name_on_two_lines():
    builder = PdfBuilder().add_lines("Maya", "Reid", size=30)

    assert list_names(builder.add_lines("maya.reid@example.com | Leeds, England").parse()) == [
        "Maya Reid"
    ]


def test_reads_rotated_page():
    builder = PdfBuilder()
    builder.canvas.setPageRotation(180)
    builder.canvas.transform(-1, 0, 0, -1, 595, 842)
    builder.add_contact().add_heading("Experience").add_bullet("Led a team")

    assert list_items(builder.parse()) == [("bullet", "Led a team")]


@pytest.mark.parametrize(
    ("color", "size", "x", "mode"),
    [
        pytest.param("white", 10, 50, 0, id="white"),
        pytest.param("black", 1, 50, 0, id="microscopic"),
        pytest.param("black", 10, 700, 0, id="off page"),
        pytest.param("black", 10, 50, 3, id="unpainted"),
    ],
)
def test_reports_hidden_text_and_omits_it(color, size, x, mode):
    builder = start_pdf("Skills").add_lines("Excel")
    builder.canvas.setFillColor(color)
    builder.canvas.setFont("Helvetica", size)
    builder.canvas.drawString(x, 500, "Kubernetes expert", mode=mode)

    cv = builder.parse()

    assert cv.layout.hidden_text_samples == ("Kubernetes expert",)
    assert list_texts(cv, "skills") == ["Excel"]


def test_white_text_on_dark_background_is_visible():
    builder = start_pdf("Skills")
    builder.canvas.rect(40, 600, 200, 108, fill=1)
    builder.canvas.setFillColor("white")

    assert list_texts(builder.add_lines("Excel").parse(), "skills") == ["Excel"]


def test_reads_recognized_text_of_a_scan():
    builder = PdfBuilder()
    builder.canvas.drawImage(ImageReader(build_png()), 0, 0, 595, 842)
    builder.canvas.drawString(50, 700, FULL_LINE, mode=3)

    assert builder.parse().join_lines() == FULL_LINE


def test_reports_tiny_text():
    cv = start_pdf().add_lines("Ran the night shift", size=5).parse()

    assert cv.layout.tiny_text_samples == ("Ran the night shift",)


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("e\ufb03cient", "efficient"),
        ("\uf0e0 maya@example.com", "maya@example.com"),
        ("\u2f08\u2f2f", "人工"),
        ("\ufefb", "لا"),
        ("a\x00b\ud800", "a\ufffdb\ufffd"),
        ("Jose\u0301\u00a0\u200bReid", "José Reid"),
    ],
)
def test_clean_text(text, expected_text):
    assert clean_text(text) == expected_text


@pytest.mark.parametrize(
    ("displayed_text", "expected_text"),
    [
        ("2021 – 2019", "2019 – 2021"),
        ("+966 55 123 4567", "+966 55 123 4567"),
        ("4567 123 55 966+", "+966 55 123 4567"),
        ("++SQL, C", "SQL, C++"),
        ("Power BI " + "في"[::-1], "في Power BI"),
    ],
)
def test_restores_logical_order_of_rtl_line(displayed_text, expected_text):
    assert reorder_rtl_line(list(displayed_text)) == expected_text


def test_entry_with_lowercase_month_does_not_continue_a_bullet():
    builder = start_pdf().add_bullet(f"{FULL_LINE} training").add_lines("sept. 2017 – déc. 2020")

    assert list_items(builder.parse())[-1] == ("entry", "sept. 2017 – déc. 2020")


def test_reads_letter_spaced_heading_with_a_kerned_pair():
    builder = PdfBuilder().add_contact()
    builder.canvas.setFont("Courier-Bold", 10)
    for x, letters in [
        (50, "M"),
        (59, "Y"),
        (75, "CA"),
        (90, "R"),
        (99, "E"),
        (108, "E"),
        (117, "R"),
    ]:
        builder.canvas.drawString(x, 700, letters)
    builder.move_to(50, 695).add_bullet("Led a team").add_entry("SKILLS").add_lines("Excel")

    assert list_headings(builder.parse()) == ["MY CAREER", "SKILLS"]


def test_justified_line_beside_a_date_stays_whole():
    builder = start_pdf().add_lines("")
    builder.canvas.drawString(50, builder.y, "Planned the weekly store deliveries", wordSpace=9)
    builder.add_beside("2021", 480)

    assert list_items(builder.parse()) == [("entry", "Planned the weekly store deliveries | 2021")]
