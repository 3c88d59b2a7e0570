"""Reads the per-language files in languages/. docs/scoring.md describes their fields."""

import tomllib
from pathlib import Path
from typing import Any

LANGUAGES_DIRECTORY = Path(__file__).parent / "languages"


def read_language_table(language: str, table_name: str) -> dict[str, Any]:
    with (LANGUAGES_DIRECTORY / f"{language}.toml").open("rb") as file:
        table: dict[str, Any] = tomllib.load(file)[table_name]
    return table


def get_values(table: dict[str, Any], field_name: str) -> tuple[str, ...]:
    """Return the comma-separated values of an optional field."""
    values = (value.strip() for value in table.get(field_name, "").split(","))
    return tuple(value for value in values if value)
