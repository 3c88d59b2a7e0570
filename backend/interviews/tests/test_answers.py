import uuid

import pytest

from dev.mock_provider import build_transcription_response
from dev.sample_audio import build_silence
from interviews.interviewer.transcription import VERBATIM_PROMPTS
from interviews.tests.api import answer_question, get_answer_audio, submit_answer, upload_answer
from interviews.tests.audio import encode_wav
from interviews.tests.replies import TRANSCRIPT, build_assessment_response


def test_upload_returns_a_graded_draft(api_client, interview_path):
    draft = upload_answer(api_client, interview_path).json()

    assert (draft["index"], draft["transcript"]) == (0, TRANSCRIPT)
    assert draft["scores"] == {"confidence": 70, "relevance": 80, "clarity": 60, "delivery": 82}
    assert (
        draft["feedback"]
        == "“I automated our weekly report”\nYou name your own action.\nSay who benefited."
    )


def test_draft_has_the_delivery_measurements(api_client, interview_path):
    draft = upload_answer(api_client, interview_path).json()

    assert draft["transcriptSegments"][0] == {"text": "Um", "isFiller": True}
    assert draft["delivery"] == {
        "speakingSeconds": pytest.approx(6, abs=0.1),
        "wordsPerMinute": pytest.approx(140, abs=2),
        "paceRating": "ideal",
        "fillerCount": 1,
        "pauseCount": 1,
        "longestPauseSeconds": pytest.approx(0.7, abs=0.1),
    }


def test_a_draft_can_be_resumed_and_hides_the_next_question(api_client, interview_path):
    draft = upload_answer(api_client, interview_path).json()

    response = api_client.get(interview_path)

    assert (response.json()["draftAnswer"], response.json()["answers"]) == (draft, [])
    assert b"Question 1?" not in response.content


def test_audio_can_be_downloaded(api_client, interview_path):
    draft = upload_answer(api_client, interview_path).json()

    response = api_client.get(f"/files/{draft['audioKey']}")

    assert (response["Content-Type"], response.getvalue()) == ("audio/mp4", get_answer_audio())


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: encode_wav(build_silence(3)), "no_speech"),
        (lambda: b"", "invalid_audio"),
        (lambda: b"not audio", "invalid_audio"),
        (lambda: encode_wav(build_silence(185)), "audio_too_long"),
        (lambda: bytes(6_000_001), "file_too_large"),
    ],
)
def test_unusable_audio_is_rejected_before_transcription(
    api_client, provider, interview_path, build_content, expected_code
):
    response = upload_answer(api_client, interview_path, build_content())

    assert (response.json()["code"], provider.transcription.requests) == (expected_code, [])


@pytest.mark.parametrize("transcript", ["", "...", VERBATIM_PROMPTS["en"]])
def test_transcript_without_spoken_words_is_no_speech(
    api_client, provider, interview_path, transcript
):
    provider.transcription.enqueue(build_transcription_response(transcript))

    assert upload_answer(api_client, interview_path).json()["code"] == "no_speech"


def test_repeated_upload_returns_the_stored_draft(api_client, provider, interview_path):
    answer_id = uuid.uuid4()
    draft = upload_answer(api_client, interview_path, id=answer_id).json()

    response = upload_answer(api_client, interview_path, id=answer_id)

    assert (response.json(), len(provider.transcription.requests)) == (draft, 1)


@pytest.mark.django_db(transaction=True)
def test_recording_again_replaces_the_draft_and_its_audio(
    api_client, interview_path, list_stored_files
):
    upload_answer(api_client, interview_path)

    draft = upload_answer(api_client, interview_path).json()

    assert draft["remainingAttemptCount"] == 1
    assert [file.name for file in list_stored_files()] == [draft["audioKey"]]


def test_fourth_attempt_is_refused_before_transcription(api_client, provider, interview_path):
    for _ in range(3):
        upload_answer(api_client, interview_path)

    response = upload_answer(api_client, interview_path)

    assert response.json()["code"] == "too_many_attempts"
    assert len(provider.transcription.requests) == 3


def test_recording_for_an_earlier_question_is_refused(api_client, interview_path):
    answer_question(api_client, interview_path)

    assert upload_answer(api_client, interview_path, index=0).json()["code"] == "question_changed"


def test_upload_to_an_ended_interview_is_refused(api_client, interview_path):
    api_client.post(f"{interview_path}/end")

    assert upload_answer(api_client, interview_path).json()["code"] == "interview_ended"


@pytest.mark.parametrize("fields", [{}, {"transcript": TRANSCRIPT.replace(" ", "  ")}])
def test_submit_advances_without_a_provider_call(api_client, provider, interview_path, fields):
    upload_answer(api_client, interview_path)
    provider.chat.requests.clear()

    interview = submit_answer(api_client, interview_path, **fields).json()

    assert interview["currentQuestion"] == {"index": 1, "text": "Question 1?"}
    assert provider.chat.requests == []


def test_repeated_submit_does_not_submit_the_next_draft(api_client, interview_path):
    answer_question(api_client, interview_path)
    upload_answer(api_client, interview_path)

    assert submit_answer(api_client, interview_path, index=0).json()["answerCount"] == 1


def test_submit_without_a_draft_is_not_found(api_client, interview_path):
    assert submit_answer(api_client, interview_path).status_code == 404


def test_corrected_transcript_is_graded_again(api_client, provider, interview_path):
    upload_answer(api_client, interview_path)
    provider.chat.enqueue(build_assessment_response(clarity=95, next_question="Why SQL?"))

    interview = submit_answer(api_client, interview_path, transcript="I used SQL.").json()

    assert provider.chat.requests[-1].prompt_data["answer"] == "I used SQL."
    assert interview["answers"][0]["scores"]["clarity"] == 95
    assert interview["currentQuestion"]["text"] == "Why SQL?"


def test_corrected_transcript_keeps_the_original_delivery(api_client, interview_path):
    draft = upload_answer(api_client, interview_path).json()

    [answer] = submit_answer(api_client, interview_path, transcript="I used SQL.").json()["answers"]

    assert (answer["delivery"], answer["scores"]["delivery"]) == (draft["delivery"], 82)


def test_correction_of_the_last_answer_counts_in_the_results(api_client, provider, interview_path):
    answer_question(api_client, interview_path)
    answer_question(api_client, interview_path)
    upload_answer(api_client, interview_path)
    provider.chat.enqueue(build_assessment_response(clarity=90))

    interview = submit_answer(api_client, interview_path, index=2, transcript="I used SQL.").json()

    assert interview["clarity"] == 70
