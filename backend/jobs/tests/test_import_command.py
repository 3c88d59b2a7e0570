import json

import pytest
from django.core.management import CommandError, call_command

from jobs.models import JobPosting

HEADER = "externalId,title,company,postedAt,url,description"
ROW = 'j1,Analyst,Café Nord,2025-01-05,https://example.com/j1,"SQL\ndaily"'
CSV_TEXT = f"{HEADER}\n{ROW}\n"
JSON_ITEM = json.dumps(
    {
        "externalId": "j1",
        "title": "Analyst",
        "company": "Café Nord",
        "postedAt": "2025-01-05",
        "url": "https://example.com/j1",
        "description": "SQL\ndaily",
    }
)


@pytest.fixture
def import_text(transactional_db, tmp_path):
    def import_file(text, name="jobs.csv", encoding="utf-8"):
        path = tmp_path / name
        path.write_bytes(text.encode(encoding))
        call_command("import_jobs", path)

    return import_file


@pytest.mark.parametrize(
    ("name", "text"),
    [
        pytest.param("jobs.json", f"[{JSON_ITEM}]", id="JSON"),
        pytest.param("jobs.jsonl", f"\ufeff{JSON_ITEM}\r\n\r\n", id="JSON Lines"),
        pytest.param("JOBS.CSV", CSV_TEXT, id="CSV"),
        pytest.param("jobs.csv", f"\ufeff{CSV_TEXT}", id="BOM"),
        pytest.param("jobs.csv", CSV_TEXT.replace(",", ";"), id="semicolons"),
        pytest.param("jobs.csv", CSV_TEXT.replace(",", "\t"), id="tabs"),
        pytest.param("jobs.csv", CSV_TEXT.replace("\n", "\r\n"), id="CRLF"),
        pytest.param("jobs.csv", CSV_TEXT.replace("externalId", " External ID"), id="header case"),
        pytest.param("jobs.csv", f"{HEADER}\n\n,,,,,\n{ROW}\n,,,,,\n", id="empty rows"),
        pytest.param("jobs.csv", f"Open roles,,,,,\n\n{CSV_TEXT}", id="title row"),
    ],
)
def test_every_file_form_gives_the_same_posting(import_text, name, text):
    import_text(text, name)

    stored_values = JobPosting.objects.values_list("external_id", "company", "description").get()
    assert stored_values == ("j1", "Café Nord", "SQL\ndaily")


def test_second_import_updates_the_posting(import_text):
    import_text(CSV_TEXT)

    import_text(CSV_TEXT.replace("Analyst", "Auditor"))

    assert JobPosting.objects.get().title == "Auditor"


def test_last_row_of_a_repeated_id_wins(import_text):
    import_text(CSV_TEXT + ROW.replace("Analyst", "Auditor"))

    assert JobPosting.objects.get().title == "Auditor"


def test_rejected_row_is_reported_and_the_others_are_imported(import_text, capsys):
    with pytest.raises(CommandError, match="rejected_count=1"):
        import_text(CSV_TEXT + "j2,Clerk,Brightcart,2025-01-05,ftp://example.com,Filing")

    assert "Rejected line 4: url='ftp://example.com'" in capsys.readouterr().err
    assert JobPosting.objects.get().external_id == "j1"


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({"text": CSV_TEXT, "encoding": "cp1252"}, "not UTF-8"),
        ({"text": CSV_TEXT, "name": "jobs.xlsx"}, "suffix='.xlsx'"),
        ({"text": CSV_TEXT.replace("postedAt", "date")}, "lacks the columns postedAt"),
        ({"text": ROW}, "No header row"),
        ({"text": HEADER}, "has no rows"),
        ({"text": CSV_TEXT + 'j2,"Clerk'}, "line 4: invalid quoting"),
        ({"text": "[{", "name": "jobs.json"}, "Invalid JSON"),
        ({"text": '{"results": []}', "name": "jobs.json"}, "Expected an array of postings"),
    ],
)
def test_unreadable_file_names_the_cause(import_text, arguments, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_text(**arguments)
