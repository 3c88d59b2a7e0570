import pytest

from ats.dates import find_date_ranges


@pytest.mark.parametrize(
    ("text", "expected_style"),
    [
        ("Mar. 2019 – June 2021", "month_name"),
        ("Mar '19 to Jun '21", "month_name"),
        ("marzo de 2019 a junio de 2021", "month_name"),
        ("mars 2019 à juin 2021", "month_name"),
        ("März 2019 bis Juni 2021", "month_name"),
        ("março/2019 até junho/2021", "month_name"),
        ("марта 2019 г. по июнь 2021 г.", "month_name"),
        ("مارس ٢٠١٩ - يونيو ٢٠٢١", "month_name"),
        ("मार्च 2019 से जून 2021", "month_name"),
        ("2019年3月～2021年6月", "cjk"),
        ("2019년 3월 ~ 2021년 6월", "cjk"),
        ("03/2019-06/2021", "month_first"),
        ("15.03.2019 – 30.06.2021", "month_first"),
        ("2019.03-2021.06", "year_first"),
    ],
)
def test_reads_range(text, expected_style):
    (found,) = find_date_ranges(text)

    assert (found.start.year, found.start.month, found.end.year, found.end.month) == (
        2019,
        3,
        2021,
        6,
    )
    assert (found.span, found.start.style) == ((0, len(text)), expected_style)


@pytest.mark.parametrize(
    "text",
    [
        "2020 - Present",
        "seit 2020",
        "2020 — н. в.",
        "2020年3月至今",
        "2020 – حتى الآن",
        "2020.03 ~ 현재",
    ],
)
def test_reads_ongoing_range(text):
    (found,) = find_date_ranges(text)

    assert (found.start.year, found.is_ongoing, found.span) == (2020, True, (0, len(text)))


def test_reads_two_digit_end_year():
    assert find_date_ranges("2015–19")[0].end.year == 2019


def test_reads_months_that_share_a_year():
    (found,) = find_date_ranges("June – August 2021")

    assert (found.start.year, found.start.month, found.end.month, found.span) == (
        2021,
        6,
        8,
        (0, 18),
    )


@pytest.mark.parametrize(
    "text",
    [
        "Saved $2000",
        "12019 orders",
        "2000+ users",
        "ISO 9001",
        "ISO 9001:2015",
        "555-867-2045",
        "maya2030@example.com",
    ],
)
def test_ignores_other_numbers(text):
    assert find_date_ranges(text) == []
