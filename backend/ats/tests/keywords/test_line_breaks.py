import pytest

from ats.keywords import extract_keywords
from ats.keywords.line_breaks import restore_line_breaks

ENGLISH_LINES = [
    "Your role",
    "Lead visual merchandising in the shop",
    "Plan the stocktaking",
    "About you",
    "Confident with PowerPoint",
    "Fluent in Swedish",
    "What we offer",
    "Leadership courses",
    "Weekly massage",
]
GERMAN_LINES = [
    "Deine Aufgaben",
    "Wartung unserer Produktionsanlagen",
    "Fehlersuche in der Nachtschicht",
    "Dein Profil",
    "Du arbeitest gern im Team und bist zuverlässig",
    "Das bieten wir",
    "Kurse im Projektmanagement",
]


@pytest.mark.parametrize("separator", ["\n", " ", ""])
@pytest.mark.parametrize(
    ("lines", "expected_terms"),
    [
        (ENGLISH_LINES, {"visual merchandising", "stocktaking", "PowerPoint", "Swedish"}),
        (GERMAN_LINES, {"Wartung", "Fehlersuche", "zuverlässig"}),
    ],
)
def test_keywords_do_not_depend_on_the_line_separator(lines, expected_terms, separator):
    keywords = extract_keywords(separator.join(lines))

    assert {keyword.term for keyword in keywords} == expected_terms


@pytest.mark.parametrize(
    "heading", ["Duties include:", "The ideal candidate will have:", "WHAT YOU NEED", "Duties"]
)
def test_heading_inside_a_line_ends_the_benefits(heading):
    keywords = extract_keywords(f"Perks: free massage {heading} Stocktaking")

    assert [keyword.term for keyword in keywords] == ["Stocktaking"]


@pytest.mark.parametrize("name", ["JavaScript", "FlowLogix", "mLabs", "macOS", "ASP.Net"])
def test_product_name_in_joined_lines_stays_whole(name):
    lines = ["Pack the boxes", "Load the vans", "Sweep the yard", f"Use {name}", "Lock the gate"]

    assert restore_line_breaks("".join(lines)) == "\n".join(lines)


def test_text_without_joined_lines_is_unchanged():
    text = "You know BrightPath, StockWatch and ShelfLife."

    assert restore_line_breaks(text) == text
