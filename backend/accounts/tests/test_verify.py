from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.clients import build_api_client
from core.tests.concurrency import run_concurrently


def verify_token(token):
    return build_api_client().post("/auth/verify", {"token": token})


def verify_code(code, email="maya@example.com"):
    return build_api_client().post("/auth/verify", {"email": email, "code": code})


def test_first_login_creates_a_user(request_login):
    login = request_login(language="ja")

    body = verify_token(login["token"]).json()

    assert body["isNewUser"] is True
    assert (body["user"]["email"], body["user"]["language"]) == ("maya@example.com", "ja")


def test_email_case_and_spaces_do_not_matter(request_login, user):
    login = request_login("  Maya@Example.COM ")

    body = verify_token(login["token"]).json()

    assert (body["isNewUser"], body["user"]["id"]) == (False, str(user.id))


def test_used_token_is_rejected(request_login):
    login = request_login()
    verify_token(login["token"])

    assert verify_token(login["token"]).json()["code"] == "link_expired"


@pytest.mark.django_db(transaction=True)
def test_token_is_single_use_under_concurrent_requests(request_login):
    login = request_login()

    statuses = run_concurrently(lambda: verify_token(login["token"]).status_code, thread_count=10)

    assert sorted(statuses) == [200] + [400] * 9


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (16, 400)])
def test_token_is_valid_for_15_minutes(request_login, time_machine, age_minutes, expected_status):
    login = request_login()
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    assert verify_token(login["token"]).status_code == expected_status


@pytest.mark.parametrize("digits", ["0123456789", "٠١٢٣٤٥٦٧٨٩", "０１２３４５６７８９"])
def test_code_signs_in_as_typed_on_any_keyboard(request_login, digits):
    code = request_login()["code"].translate(str.maketrans("0123456789", digits))

    assert verify_code(f"{code[:3]} {code[3:]}").status_code == 200


def test_code_of_an_earlier_email_still_works(request_login):
    first_login = request_login()
    request_login()

    assert verify_code(first_login["code"]).status_code == 200


def test_wrong_code_is_rejected(request_login):
    request_login()

    assert verify_code("1").json()["code"] == "invalid_code"


def test_code_does_not_work_for_another_email(request_login):
    login = request_login()

    assert verify_code(login["code"], email="other@example.com").status_code == 400


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(request_login, wrong_attempt_count, expected_status):
    login = request_login()
    for _ in range(wrong_attempt_count):
        verify_code("1")

    assert verify_code(login["code"]).status_code == expected_status
