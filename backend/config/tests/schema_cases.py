"""Schemathesis cases that refer to real resources, so that they get past the 404 responses."""

import os
import random

import hypothesis
from hypothesis.strategies import one_of
from schemathesis import GenerationMode

CASES_PER_OPERATION = int(os.environ.get("SCHEMA_CASES_PER_OPERATION", "8"))
REAL_VALUE_PROBABILITY = 0.85
# The schema marks these as optional, but their operations fail without them.
IMPLICITLY_REQUIRED_FIELDS = ("accepted", "editedAt", "text", "token")


def build_valid_case(operation, real_values):
    """Return a case that must succeed."""
    [case] = generate_cases(operation, [GenerationMode.POSITIVE], 1)
    insert_real_values(case, real_values, should_replace=lambda: True)
    if not operation.body or case.media_type == "multipart/form-data":
        return case
    body = case.body if isinstance(case.body, dict) else {}
    body |= {name: real_values[name] for name in IMPLICITLY_REQUIRED_FIELDS}
    return operation.Case(
        path_parameters=case.path_parameters, body=body, media_type="application/json"
    )


def build_cases(operation, real_values):
    """Return both valid and invalid cases."""
    generator = random.Random(operation.label)
    cases = generate_cases(operation, list(GenerationMode), CASES_PER_OPERATION)
    for case in cases:
        insert_real_values(case, real_values, lambda: generator.random() < REAL_VALUE_PROBABILITY)
    return cases


def insert_real_values(case, real_values, should_replace):
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            names = sorted(values.keys() & real_values.keys())
            values.update({name: real_values[name] for name in names if should_replace()})


def generate_cases(operation, modes, case_count):
    cases = []

    @hypothesis.settings(
        max_examples=case_count,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(one_of([operation.as_strategy(generation_mode=mode) for mode in modes]))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases
