import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from cvs.tests.factories import CvFactory, JobDescriptionFactory
from interviews.models import InterviewAnswer
from interviews.tests.api import answer_question, post_interview, start_interview, upload_answer
from interviews.tests.factories import CompletedInterviewFactory
from interviews.tests.replies import build_assessment_response

SCORE_NAMES = ("confidence", "relevance", "clarity", "delivery", "overall")


def test_start_returns_the_first_question(api_client, provider):
    interview = post_interview(api_client).json()

    assert interview["status"] == "in_progress"
    assert interview["currentQuestion"] == {"index": 0, "text": "Question 0?"}


def test_language_defaults_to_the_users_language(api_client, user):
    user.language = "de"
    user.save()

    assert post_interview(api_client).json()["language"] == "de"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("questionCount", 2),
        ("questionCount", 11),
        ("role", " "),
        ("style", "x"),
        ("language", "nl"),
    ],
)
def test_start_rejects_an_invalid_field(api_client, field, value):
    assert list(post_interview(api_client, **{field: value}).json()["fields"]) == [field]


def test_last_submit_completes_the_interview_with_mean_scores(api_client, provider, interview_path):
    provider.chat.enqueue(build_assessment_response(confidence=100, relevance=50, clarity=91))
    answer_question(api_client, interview_path)
    answer_question(api_client, interview_path)

    interview = answer_question(api_client, interview_path)

    assert (interview["status"], interview["currentQuestion"]) == ("complete", None)
    assert [interview[name] for name in SCORE_NAMES] == [80, 70, 70, 82, 76]


def test_ending_early_scores_only_submitted_answers(api_client, provider, interview_path):
    answer_question(api_client, interview_path)
    provider.chat.enqueue(build_assessment_response(confidence=0, relevance=0, clarity=0))
    upload_answer(api_client, interview_path)

    interview = api_client.post(f"{interview_path}/end").json()

    assert [interview[name] for name in SCORE_NAMES] == [70, 80, 60, 82, 73]
    assert (len(interview["answers"]), interview["draftAnswer"]) == (1, None)


@pytest.mark.django_db(transaction=True)
def test_delete_removes_answers_and_audio(api_client, interview_path, list_stored_files):
    answer_question(api_client, interview_path)
    upload_answer(api_client, interview_path)

    api_client.delete(interview_path)

    assert api_client.get(interview_path).status_code == 404
    assert (InterviewAnswer.objects.count(), list_stored_files()) == (0, [])


def test_interview_continues_after_its_cv_is_deleted(api_client, user, provider):
    cv = CvFactory(user=user)
    path = start_interview(api_client, cvId=cv.id)
    api_client.delete(f"/cvs/{cv.id}")

    response = upload_answer(api_client, path)

    assert response.status_code == 201
    assert provider.chat.requests[-1].prompt_data["cv"] == ""


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("get", ""), ("delete", ""), ("post", "/end"), ("post", "/answers/0/submit")],
)
def test_another_users_interview_is_not_found(
    api_client, other_api_client, interview_path, method, suffix
):
    upload_answer(api_client, interview_path)

    assert getattr(other_api_client, method)(interview_path + suffix).status_code == 404


def test_another_user_cannot_upload_an_answer(other_api_client, interview_path):
    assert upload_answer(other_api_client, interview_path).status_code == 404


def test_another_user_cannot_download_the_audio(api_client, other_api_client, interview_path):
    draft = upload_answer(api_client, interview_path).json()

    assert other_api_client.get(f"/files/{draft['audioKey']}").status_code == 404


def test_another_users_answer_id_is_not_found(api_client, other_api_client, interview_path):
    draft = upload_answer(api_client, interview_path).json()
    other_path = start_interview(other_api_client)

    assert upload_answer(other_api_client, other_path, id=draft["id"]).status_code == 404


@pytest.mark.parametrize(
    ("field", "resource_factory"),
    [
        ("id", CompletedInterviewFactory),
        ("cvId", CvFactory),
        ("jobDescriptionId", JobDescriptionFactory),
    ],
)
def test_start_with_another_users_resource_is_not_found(api_client, field, resource_factory):
    assert post_interview(api_client, **{field: resource_factory().id}).status_code == 404


@pytest.mark.parametrize("list_path", ["/interviews", "/interview-summaries"])
def test_list_excludes_another_users_interviews(api_client, list_path):
    CompletedInterviewFactory()

    assert api_client.get(list_path).json() == {"results": [], "next": None}


@pytest.mark.parametrize(
    "list_path", ["/interviews", "/interview-summaries", "/interview-progress"]
)
def test_list_query_count_is_constant(api_client, list_path):
    query_counts = []
    for _ in range(3):
        path = start_interview(api_client)
        answer_question(api_client, path)
        api_client.post(f"{path}/end")
        with CaptureQueriesContext(connection) as queries:
            api_client.get(list_path)
        query_counts.append(len(queries))

    assert len(set(query_counts)) == 1
