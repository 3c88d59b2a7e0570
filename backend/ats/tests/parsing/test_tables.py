from ats.tests.parsing.builders import (
    PdfBuilder,
    list_headings,
    list_texts,
    parse_docx,
    start_docx,
    start_pdf,
)


def start_ruled_form():
    """Return a builder with two columns, and rows that start at y = 700 and y = 620."""
    builder = PdfBuilder().add_contact()
    builder.canvas.grid([50, 150, 540], [700, 620, 580])
    return builder.move_to(55, 615).add_entry("Skills").add_beside("Excel", 155)


def test_vertically_centered_label_heads_its_whole_row():
    builder = (
        start_ruled_form().move_to(55, 675).add_lines("Work", "History", font="Helvetica-Bold")
    )
    builder.move_to(155, 698).add_bullet("Led a team").add_bullet("Cut costs").add_bullet(
        "Ran audits"
    )

    assert list_texts(builder.parse(), "experience") == ["Led a team", "Cut costs", "Ran audits"]


def test_reports_table_without_vertical_rules():
    builder = start_pdf("Education")
    for degree, school, year in [("Degree", "School", "Year"), ("BSc", "Leeds", "2019")]:
        builder.add_entry(degree).add_beside(school, 200).add_beside(year, 400)
        builder.canvas.line(50, builder.y - 4, 540, builder.y - 4)

    assert builder.parse().layout.parser_risks == ("tables",)


def parse_docx_row(*texts, heading):
    document = start_docx(heading)
    for cell, text in zip(document.add_table(1, len(texts)).rows[0].cells, texts, strict=True):
        cell.text = text
    return parse_docx(document)


def test_joins_heading_that_a_cell_wraps():
    assert list_headings(parse_docx_row("工作\n经历", "物流经理", heading=None)) == ["工作经历"]


def test_joins_date_range_that_a_cell_wraps():
    cv = parse_docx_row("2019年4月\n～\n現在", "営業部", heading="職歴")

    assert list_texts(cv, "experience") == ["2019年4月～現在 | 営業部"]
