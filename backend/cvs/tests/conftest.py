import pytest

from cvs.tests.factories import create_scored_cv


@pytest.fixture
def cv(user):
    return create_scored_cv(user=user)
