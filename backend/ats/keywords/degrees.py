"""The order of academic degrees."""

from collections.abc import Container

DEGREE_IDS = ("high-school-diploma", "bachelors-degree", "masters-degree", "doctorate")


def get_lower_degree_ids(skill_id: str) -> tuple[str, ...]:
    """Return the degrees that skill_id also satisfies."""
    return DEGREE_IDS[: DEGREE_IDS.index(skill_id)] if skill_id in DEGREE_IDS else ()


def get_alternative_degree_ids(keys: Container[str]) -> list[str]:
    """Return the degrees in keys except the lowest, which is the requirement of the post."""
    return [degree_id for degree_id in DEGREE_IDS if degree_id in keys][1:]
