import pytest

from privacy.tests.accounts import populate_account


@pytest.fixture
def populated_account(transactional_db, api_client, user):
    populate_account(api_client, user)
