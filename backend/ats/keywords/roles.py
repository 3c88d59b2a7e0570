"""The roles of the catalog and their typical skills."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cache

from ats.keywords.skills import load_skills, parse_labels, read_catalog_rows, split_cell
from ats.keywords.types import Keyword


@dataclass(frozen=True)
class Role:
    id: str
    titles: Mapping[str, tuple[str, ...]] = field(hash=False)  # By language.
    skill_ids: tuple[str, ...]  # Most typical first.

    def get_title(self, language: str) -> str:
        """Return the displayed title in language, or in English for an unsupported language."""
        return self.titles.get(language, self.titles["en"])[0]


def list_roles() -> list[Role]:
    return list(_load_roles().values())


def get_role(role_id: str) -> Role | None:
    return _load_roles().get(role_id)


def get_role_keywords(role: Role, language: str) -> list[Keyword]:
    """Return the typical skills of role, labelled in language."""
    skills = filter(None, map(load_skills().get, role.skill_ids))
    return [skill.create_keyword(skill.get_label(language)) for skill in skills]


def is_role_title(text: str) -> bool:
    """Return whether the whole of text is a title of a role, in any language."""
    return text.casefold() in _load_titles()


@cache
def _load_titles() -> frozenset[str]:
    title_groups = (titles for role in list_roles() for titles in role.titles.values())
    return frozenset(title.casefold() for titles in title_groups for title in titles)


@cache
def _load_roles() -> Mapping[str, Role]:
    rows = sorted(read_catalog_rows("roles"), key=lambda row: row["id"])
    return {
        row["id"]: Role(row["id"], parse_labels(row), split_cell(row["skills"])) for row in rows
    }
