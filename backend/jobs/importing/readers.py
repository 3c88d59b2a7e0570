"""Reads the rows of a feed file. JSON Lines and CSV are streamed."""

import csv
import json
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import Any, TextIO

from pydantic.alias_generators import to_camel

from jobs.importing.validation import ROW_SERIALIZER

CSV_DELIMITERS = ",;\t|"
MAX_TITLE_LINE_COUNT = 20
MAX_CSV_CELL_LENGTH = 10_000_000

ROW_FIELDS = ROW_SERIALIZER.get_fields()
FIELD_BY_NORMALIZED_NAME = {name.replace("_", ""): name for name in ROW_FIELDS}
REQUIRED_FIELDS = [name for name, field in ROW_FIELDS.items() if field.required]


class FeedError(Exception):
    """The rest of the file cannot be read."""


@dataclass(frozen=True)
class Row:
    position: str
    values: dict[str, Any]


@dataclass(frozen=True)
class RejectedRow:
    position: str
    cause: str


def read_rows(path: Path) -> Iterator[Row | RejectedRow]:
    read_stream = READER_BY_SUFFIX.get(path.suffix.lower())
    if read_stream is None:
        raise FeedError(f"suffix={path.suffix!r} is not one of {', '.join(READER_BY_SUFFIX)}")
    try:
        with path.open(encoding="utf-8-sig") as stream:
            yield from read_stream(stream)
    except UnicodeDecodeError as error:
        raise FeedError('The file is not UTF-8; in a spreadsheet, save as "CSV UTF-8"') from error
    except OSError as error:
        raise FeedError(str(error)) from error


def read_json(stream: TextIO) -> Iterator[Row | RejectedRow]:
    try:
        document = json.load(stream)
    except json.JSONDecodeError as error:
        raise FeedError(f"Invalid JSON: {error}; JSON Lines needs the suffix .jsonl") from error
    if isinstance(document, dict) and "external_id" not in map(get_field_name, document):
        raise FeedError(
            f"Expected an array of postings, found an object with keys={[*document][:5]}"
        )
    for number, item in enumerate(document if isinstance(document, list) else [document], start=1):
        yield build_json_row(f"item {number}", item)


def read_json_lines(stream: TextIO) -> Iterator[Row | RejectedRow]:
    for line_number, line in enumerate(stream, start=1):
        if line.isspace():
            continue
        try:
            yield build_json_row(f"line {line_number}", json.loads(line))
        except json.JSONDecodeError as error:
            yield RejectedRow(f"line {line_number}", f"Invalid JSON: {error.msg}")


def build_json_row(position: str, item: Any) -> Row | RejectedRow:
    if not isinstance(item, dict):
        return RejectedRow(position, f"Expected an object, found {type(item).__name__}")
    return Row(position, {get_field_name(key): value for key, value in item.items()})


def read_csv(stream: TextIO) -> Iterator[Row | RejectedRow]:
    csv.field_size_limit(MAX_CSV_CELL_LENGTH)
    header_line_number, delimiter, field_names = read_csv_header(stream)
    reader = csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True)
    position = f"line {header_line_number + 1}"
    try:
        for cells in reader:
            if "".join(cells[len(field_names) :]).strip():
                yield RejectedRow(position, f"{len(cells)} cells under {len(field_names)} columns")
            elif "".join(cells).strip():
                yield Row(position, dict(zip(field_names, cells, strict=False)))
            position = f"line {header_line_number + reader.line_num + 1}"
    except csv.Error as error:
        raise FeedError(f"{position}: invalid quoting: {error}") from error


def read_csv_header(stream: TextIO) -> tuple[int, str, list[str]]:
    """Skip any title lines. Return the header's line number, delimiter and field names."""
    for line_number, line in enumerate(islice(stream, MAX_TITLE_LINE_COUNT + 1), start=1):
        for delimiter in CSV_DELIMITERS:
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            field_names = [get_field_name(cell) for cell in cells]
            known_names = [name for name in field_names if name in ROW_FIELDS]
            if len(known_names) > len(REQUIRED_FIELDS) / 2:
                validate_columns(known_names)
                return line_number, delimiter, field_names
    raise FeedError(f"No header row with the columns {format_names(REQUIRED_FIELDS)}")


def validate_columns(field_names: list[str]) -> None:
    if missing_names := [name for name in REQUIRED_FIELDS if name not in field_names]:
        raise FeedError(f"The header lacks the columns {format_names(missing_names)}")
    if repeated_names := {name for name in field_names if field_names.count(name) > 1}:
        raise FeedError(f"The header repeats the columns {format_names(sorted(repeated_names))}")


def format_names(field_names: Iterable[str]) -> str:
    """Return field_names as a feed spells them."""
    return ", ".join(map(to_camel, field_names))


def get_field_name(key: str) -> str:
    """Return `external_id` for `externalId`, `External ID` and the like; other keys unchanged."""
    return FIELD_BY_NORMALIZED_NAME.get("".join(filter(str.isalnum, key.casefold())), key)


READER_BY_SUFFIX: dict[str, Callable[[TextIO], Iterator[Row | RejectedRow]]] = {
    ".json": read_json,
    ".jsonl": read_json_lines,
    ".ndjson": read_json_lines,
    ".csv": read_csv,
    ".tsv": read_csv,
}
