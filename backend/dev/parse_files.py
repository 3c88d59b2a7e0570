"""Parse PDF files for the app's template tests: `python -m dev.parse_files PATH...`.

Prints a JSON array with the parsed CV and the text of each page, in the order of the paths.
"""

import json
import sys
from dataclasses import asdict
from pathlib import Path

import pypdfium2

from ats.parsing import parse_cv


def describe_pdf(path: Path) -> dict[str, object]:
    content = path.read_bytes()
    with pypdfium2.PdfDocument(content) as document:
        page_texts = [page.get_textpage().get_text_range() for page in document]
    return {"cv": asdict(parse_cv(content)), "page_texts": page_texts}


if __name__ == "__main__":
    json.dump([describe_pdf(Path(argument)) for argument in sys.argv[1:]], sys.stdout)
