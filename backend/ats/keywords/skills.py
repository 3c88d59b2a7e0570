"""The skills of the catalog."""

import csv
from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from ats.keywords.tokenizer import tokenize
from ats.keywords.types import WEIGHT_BY_KIND, Keyword, SkillKind
from ats.language import SUPPORTED_LANGUAGES

CATALOG_DIRECTORY = Path(__file__).parent / "catalog"


@dataclass(frozen=True, eq=False, slots=True)
class Skill:
    id: str
    kind: SkillKind
    is_proper_name: bool
    ambiguous_labels: tuple[str, ...]
    labels: Mapping[str, tuple[str, ...]]  # By language; the first label is the displayed one.

    def get_label(self, language: str) -> str:
        return self.labels.get(language, self.labels["en"])[0]

    def create_keyword(self, term: str) -> Keyword:
        return Keyword(self.id, term, self.kind, WEIGHT_BY_KIND[self.kind])


def read_catalog_rows(directory_name: str) -> Iterator[dict[str, str]]:
    for path in sorted((CATALOG_DIRECTORY / directory_name).glob("*.csv")):
        yield from _read_rows(path)


def _read_rows(path: Path) -> Iterator[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as catalog_file:
        yield from csv.DictReader(catalog_file, restval="")


def split_cell(cell: str) -> tuple[str, ...]:
    return tuple(cell.split("|")) if cell else ()


def parse_labels(row: Mapping[str, str]) -> dict[str, tuple[str, ...]]:
    return {code: split_cell(row[code]) for code in SUPPORTED_LANGUAGES if row[code]}


@cache
def load_skills() -> Mapping[str, Skill]:
    """Return every skill by id."""
    return {
        row["id"]: Skill(
            id=row["id"],
            kind=SkillKind(row["kind"]),
            is_proper_name=row["is_proper_name"] == "yes",
            ambiguous_labels=split_cell(row["ambiguous_labels"]),
            labels=parse_labels(row),
        )
        for row in read_catalog_rows("skills")
    }


def get_implied_skill_ids(skill_id: str) -> set[str]:
    """Return skill_id and every broader skill that it proves: SQL for PostgreSQL."""
    broader_ids = _load_implications().get(skill_id, [])
    return {skill_id}.union(*map(get_implied_skill_ids, broader_ids))


@cache
def _load_implications() -> Mapping[str, list[str]]:
    broader_ids: dict[str, list[str]] = defaultdict(list)
    for row in _read_rows(CATALOG_DIRECTORY / "implications.csv"):
        for skill_id in split_cell(row["implied_by"]):
            broader_ids[skill_id].append(row["id"])
    return broader_ids


@cache
def get_catalog_words() -> frozenset[str]:
    """Return the casefolded words of all skill labels, with their accents."""
    cells = (labels for skill in load_skills().values() for labels in skill.labels.values())
    text = "\n".join(label for labels in cells for label in labels)
    return frozenset(word.casefold() for word in tokenize(text).words)
