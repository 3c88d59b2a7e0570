import pytest

from core.choices import Language
from cvs.tests.factories import CvFactory, JobDescriptionFactory
from dev.mock_provider import MockResponse, build_chat_response, build_transcription_response
from interviews.interviewer.reply_checks import find_verbatim_quote
from interviews.interviewer.transcription import VERBATIM_PROMPTS
from interviews.tests.api import answer_question, start_interview, submit_answer, upload_answer
from interviews.tests.replies import TRANSCRIPT, build_assessment_response

PROVIDER_FAILURES = [
    pytest.param("transcription", MockResponse(status=500), id="transcription error"),
    pytest.param("transcription", MockResponse(is_disconnect=True), id="transcription disconnect"),
    pytest.param("chat", MockResponse(status=500), id="grading error"),
    pytest.param("chat", build_chat_response("not JSON"), id="malformed grading"),
    pytest.param("chat", build_assessment_response(clarity=101), id="score out of range"),
    pytest.param(
        "chat",
        build_assessment_response(next_question="Question 0?", backup_question="question 0"),
        id="only repeated questions",
    ),
]


def test_first_request_has_the_job_and_the_cv_without_contact_data(api_client, user, provider):
    start_interview(
        api_client,
        cvId=CvFactory(user=user).id,
        jobDescriptionId=JobDescriptionFactory(user=user).id,
    )

    [request] = provider.chat.requests
    assert "Kubernetes" in request.prompt_data["job"]
    assert "Northwind Payments" in request.prompt_data["cv"]
    assert b"maya" not in request.body.lower()


def test_next_question_request_carries_the_earlier_answers(api_client, provider, interview_path):
    answer_question(api_client, interview_path)

    upload_answer(api_client, interview_path)

    data = provider.chat.requests[-1].prompt_data
    assert data["earlier_answers"] == [{"question": "Question 0?", "answer": TRANSCRIPT}]
    assert (data["role"], data["question"]) == ("Data Analyst", "Question 1?")


def test_grading_request_has_the_rubric_of_the_style_and_seniority(api_client, provider):
    path = start_interview(api_client, style="technical", seniority="lead")

    upload_answer(api_client, path)

    instructions = provider.chat.requests[-1].instructions
    assert "Lead level." in instructions
    assert "For a technical question:" in instructions
    assert "For a behavioural question:" not in instructions


def test_user_text_is_never_part_of_the_instructions(api_client, provider):
    path = start_interview(api_client, role="Zookeeper $anchors")

    upload_answer(api_client, path)

    assert not any("Zookeeper" in request.instructions for request in provider.chat.requests)
    assert TRANSCRIPT not in provider.chat.requests[-1].instructions


def test_transcription_request_has_fillers_of_the_interview_language(api_client, provider):
    upload_answer(api_client, start_interview(api_client, language="de"))

    assert "Äh, also, ähm".encode() in provider.transcription.requests[0].body


@pytest.mark.parametrize(
    "text", [" I used\n SQL. [BLANK_AUDIO]\n", f"{VERBATIM_PROMPTS['en']} I used SQL."]
)
def test_transcript_holds_only_what_was_said(api_client, provider, interview_path, text):
    provider.transcription.enqueue(build_transcription_response(text))

    assert upload_answer(api_client, interview_path).json()["transcript"] == "I used SQL."


def test_an_empty_quote_is_replaced_by_the_opening_words(api_client, provider, interview_path):
    provider.transcription.enqueue(build_transcription_response("I do not know."))
    provider.chat.enqueue(build_assessment_response(quote=""))

    assert upload_answer(api_client, interview_path).json()["quote"] == "I do not know"


def test_an_unused_backup_question_may_be_empty(api_client, provider, interview_path):
    provider.chat.enqueue(build_assessment_response(backup_question=""))

    assert upload_answer(api_client, interview_path).status_code == 201


def test_a_repeated_question_is_replaced_by_the_backup(api_client, provider, interview_path):
    provider.chat.enqueue(build_assessment_response(next_question="question 0!"))

    interview = answer_question(api_client, interview_path)

    assert interview["currentQuestion"]["text"] == "Backup question?"


@pytest.mark.parametrize(
    ("quote", "transcript", "expected_quote"),
    [
        ("led the team", "Then I led the team well.", "led the team"),
        ("“automated the report”", "So I automated our report today.", "automated our report"),
        ("负责了全部预算和招聘", "去年我负责了整个预算和招聘工作。", "负责了整个预算和招聘"),
    ],
)
def test_the_quote_is_taken_from_the_transcript(quote, transcript, expected_quote):
    assert find_verbatim_quote(quote, transcript) == expected_quote


def test_sample_answer_loses_invented_figures(api_client, provider, interview_path):
    sample_answer = "I cut the preparation to 4 hours and errors by 30%."
    provider.chat.enqueue(build_assessment_response(sample_answer=sample_answer))

    draft = upload_answer(api_client, interview_path).json()

    assert draft["sampleAnswer"] == "I cut the preparation to 4 hours and errors by [?]%."
    assert draft["sampleAnswerWarnings"] == [{"key": "number_removed", "value": "30%"}]


def test_technical_sample_answer_keeps_general_facts(api_client, provider):
    path = start_interview(api_client, style="technical")
    sample_answer = "A missing resource returns HTTP 404. I cut errors by 30%."
    provider.chat.enqueue(
        build_assessment_response(is_technical_question=True, sample_answer=sample_answer)
    )

    draft = upload_answer(api_client, path).json()

    assert draft["sampleAnswer"] == "A missing resource returns HTTP 404. I cut errors by [?]%."


@pytest.mark.parametrize(("endpoint", "failure"), PROVIDER_FAILURES)
def test_provider_failure_stores_nothing(
    api_client, provider, interview_path, list_stored_files, endpoint, failure
):
    interview = api_client.get(interview_path).json()
    getattr(provider, endpoint).enqueue(failure)

    response = upload_answer(api_client, interview_path)

    assert response.json()["code"] == "ai_unavailable"
    assert (api_client.get(interview_path).json(), list_stored_files()) == (interview, [])


@pytest.mark.parametrize("endpoint", ["transcription", "chat"])
def test_provider_timeout_stores_no_draft(api_client, provider, interview_path, settings, endpoint):
    settings.AI_TIMEOUT_SECONDS = 0.5
    getattr(provider, endpoint).enqueue(MockResponse(delay_seconds=30))

    response = upload_answer(api_client, interview_path)

    assert response.json()["code"] == "ai_timeout"
    assert api_client.get(interview_path).json()["draftAnswer"] is None


def test_retry_after_a_provider_failure_is_the_first_attempt(api_client, provider, interview_path):
    provider.chat.enqueue(MockResponse(status=500))
    upload_answer(api_client, interview_path)

    assert upload_answer(api_client, interview_path).json()["remainingAttemptCount"] == 2


def test_failed_grading_of_a_correction_keeps_the_draft(api_client, provider, interview_path):
    draft = upload_answer(api_client, interview_path).json()
    provider.chat.enqueue(MockResponse(status=500))

    response = submit_answer(api_client, interview_path, transcript="I used SQL.")

    assert response.json()["code"] == "ai_unavailable"
    assert api_client.get(interview_path).json()["draftAnswer"] == draft


@pytest.mark.parametrize("language", Language.values)
def test_dev_providers_grade_an_answer_in_every_language(api_client, language):
    path = start_interview(api_client, language=language, style="mixed")

    [answer] = answer_question(api_client, path)["answers"]

    assert answer["quote"] in answer["transcript"]
    assert answer["transcriptSegments"][0]["isFiller"]
