from interviews.tests.api import start_interview
from interviews.tests.factories import CompletedInterviewFactory


def test_progress_is_empty_without_a_completed_interview(api_client):
    start_interview(api_client)
    CompletedInterviewFactory()

    assert api_client.get("/interview-progress").json() == {"points": [], "focus": None}


def test_progress_has_the_latest_twenty_interviews_oldest_first(api_client, user):
    for overall in range(21):
        CompletedInterviewFactory(user=user, overall=overall)

    points = api_client.get("/interview-progress").json()["points"]

    assert [point["overall"] for point in points] == list(range(1, 21))


def test_focus_is_the_weakest_dimension_of_the_latest_five_interviews(api_client, user):
    CompletedInterviewFactory(user=user, confidence=0)
    CompletedInterviewFactory.create_batch(4, user=user)
    CompletedInterviewFactory(user=user, clarity=55, role="Nurse")

    focus = api_client.get("/interview-progress").json()["focus"]

    assert (focus["dimension"], focus["meanScore"]) == ("clarity", 75)
    assert focus["latestInterview"]["role"] == "Nurse"


def test_history_omits_abandoned_interviews(api_client, user):
    CompletedInterviewFactory(user=user)
    start_interview(api_client)
    api_client.post(f"{start_interview(api_client)}/end")

    summaries = api_client.get("/interview-summaries").json()["results"]

    assert [summary["status"] for summary in summaries] == ["in_progress", "complete"]
