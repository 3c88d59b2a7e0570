"""A damaged file gives a storable CV or a DocumentError, and never another exception."""

import random
import re
import zipfile
from io import BytesIO

import pytest

from ats.parsing import DocumentError, parse_cv
from ats.tests.parsing.builders import PdfBuilder, replace_part, save_docx, start_docx

MUTATION_COUNT = 60
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
EXTREME_NUMBERS = (b"0", b"-1", b"0.00001", b"99999", b"9" * 40 + b".0", b"x", b"")


def build_pdf():
    builder = PdfBuilder(pageCompression=0).add_contact().add_heading("Experience")
    builder.add_entry("Planner").add_beside("2019 - 2021", 250).add_bullet("Cut", "costs")
    builder.move_to(400, 738).add_heading("Skills").add_lines("Excel", "Forecasting")
    builder.canvas.grid([50, 200, 350], [400, 420, 440])
    return builder.add_page().add_lines("Page 2").build()


def build_docx():
    document = start_docx()
    document.add_paragraph("Cut costs", style="List Bullet").runs[0].font.size = 127_000
    document.add_table(2, 2).cell(0, 1).text = "2019 - 2021"
    document.sections[0].header.paragraphs[0].text = "Page 1"
    return save_docx(document)


def overwrite_bytes(content, generator):
    mutated = bytearray(content)
    for _ in range(generator.randint(1, 8)):
        mutated[generator.randrange(len(mutated))] = generator.randrange(256)
    return bytes(mutated)


def delete_range(content, generator):
    start = generator.randrange(len(content))
    return content[:start] + content[start + generator.choice([1, 50, 5000]) :]


def replace_numbers(content, generator):
    def replace_number(match):
        return generator.choice(EXTREME_NUMBERS) if generator.random() < 0.05 else match[0]

    return re.sub(rb"(?<=[ \"])[\d.]+(?=[ \"])", replace_number, content)


def mutate_docx_part(content, generator):
    name = generator.choice(
        ["word/document.xml", "word/styles.xml", "word/_rels/document.xml.rels", "_rels/.rels"]
    )
    mutate = generator.choice([overwrite_bytes, delete_range, replace_numbers])
    with zipfile.ZipFile(BytesIO(content)) as archive:
        return replace_part(content, name, mutate(archive.read(name), generator))


def read_text(content):
    try:
        return parse_cv(content).join_lines()
    except DocumentError:
        return ""


@pytest.mark.parametrize(
    ("build_file", "mutate"),
    [
        (build_pdf, overwrite_bytes),
        (build_pdf, delete_range),
        (build_pdf, replace_numbers),
        (build_docx, overwrite_bytes),
        (build_docx, delete_range),
        (build_docx, mutate_docx_part),
    ],
)
def test_mutated_file_gives_storable_text_or_document_error(build_file, mutate):
    content = build_file()

    texts = [read_text(mutate(content, random.Random(seed))) for seed in range(MUTATION_COUNT)]

    assert UNSTORABLE_CHARACTER.findall("".join(texts)) == []
