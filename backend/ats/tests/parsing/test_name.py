import pytest

from ats.tests.parsing.builders import (
    SUMMARY,
    PdfBuilder,
    list_names,
    parse_lines,
)


@pytest.mark.parametrize(
    "lines",
    [
        ["Maya Reid"],
        ["# Maya Reid"],
        ["# Curriculum Vitae", "Maya Reid"],
        ["# BIO-DATA", "Maya Reid"],
        ["# Application form", "**as Night Porter", "Maya Reid"],
        ["Hi, I’m Maya Reid"],
        ["# Personal details", "Surname: Reid", "First name: Maya"],
        ["# Personal details", "First name\tMaya", "Surname\tReid"],
        ["Resume: Maya Reid"],
        ["Maya Reid CV"],
        ["Maya Reid, RN"],
        ["Maya Reid (she/her)"],
        ["Maya Reid | Operations Manager"],
        ["**Senior Operations Manager", "Maya Reid"],
        ["Boston, MA", "Maya Reid"],
        ["# Personal details", "Maya Reid"],
        ["# Personal details", "Name: Maya Reid"],
        ["# Personal details", "Name\t:\tMaya Reid"],
    ],
)
def test_finds_name(lines):
    cv = parse_lines(*lines, "office@example.com", "# Experience", SUMMARY, "# Skills", "Excel")

    assert list_names(cv) == ["Maya Reid"]


def test_keeps_surname_first_name_whole():
    assert list_names(parse_lines("Reid, Maya", "# Summary", SUMMARY)) == ["Reid, Maya"]


def test_finds_name_after_padded_label():
    cv = parse_lines("# 基本信息", "姓    名：张小雨", "# 自我评价", SUMMARY)

    assert list_names(cv) == ["张小雨"]


def test_finds_no_name_in_anonymous_cv():
    assert list_names(parse_lines("# Summary", SUMMARY, "# Skills", "Demand Planning")) == []


def test_finds_name_after_script_label():
    cv = parse_lines("# 입 사 지 원 서", "성명\t(한글) 박서연", "# 자기소개", SUMMARY)

    assert list_names(cv) == ["박서연"]


def test_separates_unspaced_name_in_two_weights():
    builder = PdfBuilder().add_lines("Maya", size=30)
    builder.canvas.setFont("Helvetica-Bold", 30)
    builder.canvas.drawString(
        50 + builder.canvas.stringWidth("Maya", "Helvetica", 30), builder.y, "Reid"
    )

    assert list_names(builder.add_heading("Summary").add_lines(SUMMARY).parse()) == ["Maya Reid"]


def test_joins_moderately_large_name_on_two_lines():
    builder = PdfBuilder().add_lines("Maya", "Reid", size=13)

    assert list_names(builder.add_heading("Summary").add_lines(SUMMARY).parse()) == ["Maya Reid"]


def test_keeps_name_with_many_particles_whole():
    name = "María de los Ángeles Ruiz y Paredes"

    assert list_names(parse_lines(name, "# Summary", SUMMARY)) == [name]


def test_joins_name_that_a_sidebar_wraps():
    builder = PdfBuilder().add_lines("Maya van", "Reid-", "Okafor", size=22)

    cv = builder.add_heading("Summary").add_lines(SUMMARY).parse()

    assert list_names(cv) == ["Maya van Reid-Okafor"]


def test_job_title_that_recurs_in_an_entry_is_not_the_name():
    cv = parse_lines(
        "**Tree Surgeon", "**Maya Reid", "# Experience", "Tree Surgeon, 2019 – 2021", SUMMARY
    )

    assert list_names(cv) == ["Maya Reid"]


def test_role_title_above_the_name_is_not_the_name():
    cv = parse_lines("**Préparatrice en pharmacie", "**Léa Marchand", "# Summary", SUMMARY)

    assert list_names(cv) == ["Léa Marchand"]


def test_initials_in_email_address_identify_the_name():
    cv = parse_lines("Tree Surgeon", "Maya Reid", "mr.office@example.com", "# Summary", SUMMARY)

    assert list_names(cv) == ["Maya Reid"]
