import uuid

import pytest
from django.utils import timezone

from core.tests.concurrency import run_during_transaction
from cvs.tests.factories import CvFactory
from tracker.services import delete_application

APPLICATION_ID = uuid.UUID(int=1)
APPLICATION_PATH = f"/applications/{APPLICATION_ID}"


def create_application(client, **fields):
    body = {
        "id": APPLICATION_ID,
        "company": "Fernway",
        "title": "Backend Engineer",
        "stage": "applied",
        "appliedAt": "2025-03-01",
        "editedAt": "2025-03-01T00:00:00Z",
    }
    return client.post("/applications", body | fields)


def edit_application(client, *, day, **fields):
    return client.patch(APPLICATION_PATH, {"editedAt": f"2025-03-{day:02}T00:00:00Z", **fields})


def test_stage_change_is_dated(api_client):
    create_application(api_client)

    application = edit_application(api_client, day=5, stage="interview").json()

    assert application["stageChangedAt"] == "2025-03-05T00:00:00Z"
    assert application["stageHistory"] == [
        {"stage": "applied", "changedAt": "2025-03-01T00:00:00Z"},
        {"stage": "interview", "changedAt": "2025-03-05T00:00:00Z"},
    ]


@pytest.mark.parametrize("field", ["notes", "jobUrl"])
def test_null_clears_an_optional_text(api_client, field):
    create_application(api_client, **{field: "https://example.com"})

    assert edit_application(api_client, day=2, **{field: None}).json()[field] == ""


def test_last_write_wins_per_field(api_client):
    create_application(api_client)
    edit_application(api_client, day=9, stage="offer")

    application = edit_application(
        api_client, day=5, stage="interview", notes="Ask about leave"
    ).json()

    assert (application["stage"], application["notes"]) == ("offer", "Ask about leave")


def test_late_stage_change_is_ordered_in_the_history(api_client):
    create_application(api_client)
    edit_application(api_client, day=9, stage="offer")

    history = edit_application(api_client, day=5, stage="interview").json()["stageHistory"]

    assert [change["stage"] for change in history] == ["applied", "interview", "offer"]


def test_replayed_edit_adds_no_history(api_client):
    create_application(api_client)
    first_result = edit_application(api_client, day=5, stage="interview").json()

    assert edit_application(api_client, day=5, stage="interview").json() == first_result


def test_future_timestamp_is_clamped(api_client):
    create_application(api_client, editedAt="2999-01-01T00:00:00Z")

    response = api_client.patch(
        APPLICATION_PATH, {"editedAt": timezone.now().isoformat(), "stage": "offer"}
    )

    assert response.json()["stage"] == "offer"


def test_replayed_creation_keeps_later_edits(api_client):
    create_application(api_client)
    edit_application(api_client, day=5, stage="offer")

    assert create_application(api_client).json()["stage"] == "offer"


@pytest.mark.parametrize(
    "send_late_request",
    [create_application, lambda client: edit_application(client, day=5, stage="offer")],
    ids=["creation", "edit"],
)
def test_late_request_does_not_restore_a_deleted_application(api_client, send_late_request):
    create_application(api_client)
    api_client.delete(APPLICATION_PATH)

    response = send_late_request(api_client)

    assert response.status_code == 404
    assert api_client.get("/applications").json()["results"] == []


def test_replayed_deletion_succeeds(api_client):
    create_application(api_client)
    api_client.delete(APPLICATION_PATH)

    assert api_client.delete(APPLICATION_PATH).status_code == 204


def test_deleting_the_cv_keeps_the_application(api_client, user):
    cv = CvFactory(user=user)
    create_application(api_client, cvId=cv.id)

    api_client.delete(f"/cvs/{cv.id}")

    assert api_client.get(APPLICATION_PATH).json()["cvId"] is None


def test_link_to_a_deleted_document_is_dropped(api_client):
    response = create_application(api_client, coverLetterId=uuid.uuid4())

    assert (response.status_code, response.json()["coverLetterId"]) == (201, None)


def test_link_to_a_document_of_another_user_is_404(api_client, other_user):
    assert create_application(api_client, cvId=CvFactory(user=other_user).id).status_code == 404


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_other_user_gets_404(api_client, other_api_client, method):
    create_application(api_client)

    response = getattr(other_api_client, method)(
        APPLICATION_PATH, {"editedAt": "2025-03-02T00:00:00Z"}
    )

    assert response.status_code == 404


def test_other_user_cannot_reuse_the_id(api_client, other_api_client):
    create_application(api_client)

    assert create_application(other_api_client).status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("notes", "x" * 2001),
        ("jobUrl", "javascript:alert(1)"),
        ("jobUrl", "ftp://example.com/a"),
        ("company", " "),
        ("stage", "hired"),
    ],
    ids=["long notes", "script URL", "FTP URL", "blank company", "unknown stage"],
)
def test_invalid_value_names_its_field(api_client, field, value):
    assert list(create_application(api_client, **{field: value}).json()["fields"]) == [field]


def test_list_has_a_constant_query_count(api_client, django_assert_num_queries):
    for _ in range(3):
        create_application(api_client, id=uuid.uuid4())

    with django_assert_num_queries(3):
        api_client.get("/applications")


@pytest.mark.django_db(transaction=True)
def test_deletion_replayed_during_the_first_one_succeeds(api_client, user):
    create_application(api_client)

    response = run_during_transaction(
        lambda: api_client.delete(APPLICATION_PATH),
        begin=lambda: delete_application(user=user, application_id=APPLICATION_ID),
    )

    assert response.status_code == 204


def test_application_has_the_id_of_its_user(api_client, user):
    assert create_application(api_client).json()["userId"] == str(user.id)
