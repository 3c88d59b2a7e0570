import pytest

from ats.contacts import find_emails, find_phone_numbers, find_urls


@pytest.mark.parametrize(
    "text", ["Write to li.na+cv@example.co.uk.", "邮箱li.na+cv@example.co.uk电话"]
)
def test_finds_email(text):
    assert find_emails(text) == ["li.na+cv@example.co.uk"]


@pytest.mark.parametrize(
    "number",
    [
        "(312) 555-0123",
        "+49 (0)30 1234567",
        "06.12.34.56.78",
        "030 / 1234567",
        "13800138000",
        "٠٥٥١٢٣٤٥٦٧",
    ],
)
def test_finds_phone_number(number):
    assert find_phone_numbers(f"Tel: {number}, Leeds") == [number]


def test_separates_two_phone_numbers():
    assert find_phone_numbers("0113 496 0000 / 07700 900123") == ["0113 496 0000", "07700 900123"]


@pytest.mark.parametrize(
    "text",
    [
        "2019 - 2021",
        "03/2019 – 06/2021",
        "15.03.1990",
        "1 500 000",
        "GPA 3.85/4.00",
        "IL 62701-1234",
    ],
)
def test_other_numbers_are_not_phone_numbers(text):
    assert find_phone_numbers(text) == []


def test_finds_urls_with_and_without_scheme():
    assert find_urls("https://example.com/a, github.com/maya.") == [
        "https://example.com/a",
        "github.com/maya",
    ]


def test_product_names_and_emails_are_not_urls():
    assert find_urls("Node.js, ASP.NET, Socket.io, maya.de@example.com") == []
