from ats.tests.parsing.builders import (
    SUMMARY,
    PdfBuilder,
    list_headings,
    list_items,
    list_texts,
    start_pdf,
)

FULL_LINE = (
    "Planned the weekly deliveries to forty stores and agreed each change of route with the "
    "depot staff near"
)


def test_joins_bullet_whose_line_pitch_exceeds_that_of_paragraphs():
    builder = start_pdf("Summary").add_lines(FULL_LINE, "home").add_heading("Experience")
    builder.add_bullet(FULL_LINE).move_to(50, builder.y - 4).add_lines("Doncaster", indent=12)

    assert list_items(builder.parse()) == [("bullet", f"{FULL_LINE} Doncaster")]


def test_joins_line_that_ends_with_a_preposition():
    first_line = "Planned the weekly deliveries to forty stores from the central depot in"

    cv = start_pdf().add_lines(first_line, "West Yorkshire").parse()

    assert list_texts(cv, "experience") == [f"{first_line} West Yorkshire"]


def test_joins_lines_that_wrap_before_a_date_column():
    first_line = "Planned the weekly deliveries to forty stores and agreed each route change near"
    builder = start_pdf()
    for year in (2017, 2018, 2019):
        builder.add_entry("Planner").add_beside(f"{year} – {year + 1}", 460)
        builder.add_lines(first_line, "Hull")

    assert list_texts(builder.parse(), "experience")[1] == f"{first_line} Hull"


def test_joins_unlisted_heading_that_a_margin_wraps():
    builder = PdfBuilder().add_contact().add_entry("EDUCATION").add_beside("BSc Economics", 140)
    builder.add_entry("OFFSHORE").add_beside(SUMMARY, 140)
    builder.add_lines("SAILING", font="Helvetica-Bold")

    assert list_headings(builder.parse()) == ["EDUCATION", "OFFSHORE SAILING"]


def test_joins_glyphs_of_a_page_that_pdfium_reads_as_vertical():
    builder = start_pdf().add_lines(SUMMARY).add_page()
    for y, word in [(780, "planning"), (770, "budgeting")]:
        for index, glyph in enumerate(word):
            builder.canvas.drawString(50 + builder.canvas.stringWidth(word[:index]), y, glyph)
    builder.canvas.drawString(500, 760, "buying")

    assert list_texts(builder.parse(), "experience")[1:3] == ["planning", "budgeting"]


def test_joins_year_that_wraps_after_a_comma():
    builder = start_pdf("Awards").move_to(400, 700).add_bullet("Northfield Planning Prize,", "2021")

    assert list_texts(builder.parse(), "awards") == ["Northfield Planning Prize, 2021"]


def test_joins_bold_title_that_wraps_after_its_date():
    title = "Regional Planner and Deputy Depot Manager, Northfield Chilled Foods West"
    builder = start_pdf().add_lines("2019 – 2021 |")
    builder.canvas.setFont("Helvetica-Bold", 10)
    builder.canvas.drawString(114, builder.y, title)

    cv = builder.add_lines("Northamptonshire", font="Helvetica-Bold").parse()

    assert list_texts(cv, "experience") == [f"2019 – 2021 | {title} Northamptonshire"]


def test_keeps_lowercase_labels_in_their_rows():
    builder = start_pdf("Skills")
    for label, skill in [("planning", "SAP"), ("reporting", "Excel")]:
        builder.add_lines(label).add_beside(skill, 110)

    assert list_texts(builder.parse(), "skills") == ["planning | SAP", "reporting | Excel"]
