import pytest
from reportlab.lib.utils import ImageReader

from ats.parsing import parse_cv
from ats.tests.parsing.builders import (
    PdfBuilder,
    build_png,
    list_headings,
    list_items,
    list_texts,
    start_pdf,
)


def build_sidebar_layout(sidebar_x, main_x):
    builder = PdfBuilder().add_contact()
    builder.move_to(sidebar_x, 720).add_heading("Skills").add_lines("Excel", "Forecasting")
    builder.move_to(main_x, 720).add_heading("Experience").add_entry("Planner, Northfield")
    return builder.add_bullet("Planned the weekly deliveries to forty stores")


@pytest.mark.parametrize(("sidebar_x", "main_x"), [(50, 220), (420, 50)])
def test_reads_columns_separately(sidebar_x, main_x):
    cv = build_sidebar_layout(sidebar_x, main_x).parse()

    assert list_texts(cv, "skills") == ["Excel", "Forecasting"]
    assert list_items(cv) == [
        ("entry", "Planner, Northfield"),
        ("bullet", "Planned the weekly deliveries to forty stores"),
    ]
    assert cv.layout.parser_risks == ("columns",)


def test_each_column_continues_on_next_page():
    builder = build_sidebar_layout(420, 50).add_page().add_bullet("Led a team")
    cv = builder.move_to(420, 780).add_lines("Coaching").parse()

    assert list_texts(cv, "experience")[-1] == "Led a team"
    assert list_texts(cv, "skills") == ["Excel", "Forecasting", "Coaching"]


def test_name_at_top_of_second_column_is_contact():
    builder = PdfBuilder().add_heading("Skills").add_lines("Excel", "Forecasting")
    builder.move_to(220, 790).add_contact().add_heading("Experience").add_bullet("Led a team")

    assert list_texts(builder.parse(), "contact") == [
        "Maya Reid",
        "maya.reid@example.com | Leeds, England",
    ]


def test_right_aligned_dates_join_their_entries():
    builder = start_pdf()
    for year in range(2015, 2021):
        builder.add_entry("Planner").add_beside(f"{year} – {year + 1}", 480).add_bullet(
            "Led a team"
        )

    cv = builder.parse()

    assert list_items(cv)[:2] == [("entry", "Planner | 2015 – 2016"), ("bullet", "Led a team")]
    assert cv.layout.parser_risks == ()


def test_flush_right_cells_stay_in_their_rows():
    builder = start_pdf()
    for title, location in [("Planner", "Leeds and West Yorkshire"), ("Buyer", "Hull")]:
        builder.add_lines(title).canvas.drawRightString(545, builder.y, location)

    assert list_texts(builder.parse(), "experience") == [
        "Planner | Leeds and West Yorkshire",
        "Buyer | Hull",
    ]


def test_wrapped_margin_date_joins_its_entry():
    builder = start_pdf().add_lines("March 2019 –").add_beside("Planner", 150)
    builder.add_lines("June 2021").add_beside("Northfield Foods", 150)

    assert list_items(builder.parse()) == [
        ("entry", "March 2019 – June 2021 | Planner"),
        ("entry", "Northfield Foods"),
    ]


def test_margin_headings_are_not_a_column():
    builder = start_pdf().add_beside("Planner, Northfield, 2019 – 2021", 180)
    cv = builder.add_heading("Skills").add_beside("Excel", 180).parse()

    assert list_headings(cv) == ["Experience", "Skills"]
    assert list_texts(cv, "skills") == ["Excel"]
    assert cv.layout.parser_risks == ()


def parse_with_footers(*footers):
    builder = start_pdf()
    for footer in footers:
        builder.add_bullet("Led a team").move_to(50, 50).add_lines(footer).add_page()
    return builder.parse()


def test_repeated_footer_is_kept_once_in_contact():
    cv = parse_with_footers("+44 20 7946 0958", "+44 20 7946 0958")

    assert list_texts(cv, "contact")[2:] == ["+44 20 7946 0958"]
    assert list_texts(cv, "experience") == ["Led a team", "Led a team"]
    assert cv.layout.parser_risks == ("headers_footers",)


def test_page_numbers_are_neither_text_nor_risk():
    cv = parse_with_footers("Page 1 of 2", "Page 2 of 2")

    assert "Page" not in cv.join_lines()
    assert cv.layout.parser_risks == ()


def test_reports_ruled_table():
    builder = start_pdf("Languages").move_to(55, 680).add_lines("French").add_beside("B2", 205)
    builder.canvas.grid([50, 200, 350], [640, 660, 680])

    assert builder.parse().layout.parser_risks == ("tables",)


@pytest.mark.parametrize(("size", "expected_risks"), [(90, ("images",)), (12, ())])
def test_reports_picture_but_not_icon(size, expected_risks):
    builder = start_pdf()
    builder.canvas.drawImage(ImageReader(build_png()), 450, 700, size, size)

    assert builder.parse().layout.parser_risks == expected_risks


def test_same_file_gives_same_cv():
    content = build_sidebar_layout(50, 220).build()

    assert parse_cv(content) == parse_cv(content)


def test_footer_that_names_the_document_closes_the_cv():
    cv = parse_with_footers("Maya Reid - Resume", "Maya Reid - Resume")

    assert [line.text for line in cv.sections[-1].items] == ["Maya Reid - Resume"]


def test_footer_with_name_and_page_number_is_not_body_text():
    assert list_texts(parse_with_footers("Maya Reid - Page 1 of 1"), "experience") == ["Led a team"]


@pytest.mark.parametrize(
    ("entry_note", "expected_texts"),
    [
        ("Leeds", ["Planner | Leeds | 2021", "Led a team"]),
        ("2019", ["Planner | 2019", "Led a team | 2021"]),
    ],
)
def test_date_beside_bullet_joins_an_undated_entry(entry_note, expected_texts):
    builder = start_pdf().add_entry("Planner").add_beside(entry_note, 480)
    builder.add_bullet("Led a team").add_beside("2021", 480)

    assert list_texts(builder.parse(), "experience") == expected_texts


@pytest.mark.parametrize("heading", ["Legal Experience", "Bar Admissions"])
def test_joins_wrapped_margin_heading(heading):
    builder = PdfBuilder().add_contact().add_entry("Education").add_beside("BSc Economics", 180)
    for word in heading.split():
        builder.add_entry(word).add_beside("Northfield Foods, Leeds", 180)

    assert list_headings(builder.parse()) == ["Education", heading]


def test_date_under_heading_in_same_style_is_not_part_of_it():
    cv = PdfBuilder().add_contact().add_lines("EDUCATION", "2014 - 2016").parse()

    assert list_headings(cv) == ["EDUCATION"]


def test_sidebar_with_one_unlisted_heading_is_a_column():
    builder = PdfBuilder().add_contact()
    builder.move_to(50, 720).add_heading("Experience").add_entry("Planner").add_bullet("Led a team")
    builder.move_to(420, 720).add_heading("On the water").add_lines("Dinghy racing")

    assert list_texts(builder.parse(), "experience") == ["Planner", "Led a team"]


def test_date_under_margin_heading_joins_its_entry():
    builder = PdfBuilder().add_contact().move_to(180, 717).add_entry("Planner")
    builder.move_to(50, 728).add_heading("Experience")
    builder.add_lines("2019 – 2021").add_beside("Planned deliveries.", 180)

    assert list_texts(builder.parse(), "experience") == [
        "2019 – 2021 | Planner",
        "Planned deliveries.",
    ]
