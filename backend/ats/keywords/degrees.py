"""The order of academic degrees."""

from collections.abc import Container

DEGREE_IDS = ("high-school-diploma", "bachelors-degree", "masters-degree", "doctorate")


def get_alternative_degree_ids(keys: Container[str]) -> list[str]:
    """Return the degrees in keys except the lowest, which is the requirement of the post."""
    return [degree_id for degree_id in DEGREE_IDS if degree_id in keys][1:]
