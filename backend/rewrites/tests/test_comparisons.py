import pytest

from billing.models import EntitlementStatus
from billing.plans import Tier
from dev.logins import prepare_test_user
from rewrites.tests.cv_lines import edit_line, read_lines

ORIGINAL = "Worked on internal tools for the support team"


@pytest.fixture
def version_id(tailor_cv, user):
    """A version whose owner has since expired, because reviewing it needs no entitlement."""
    version = tailor_cv(
        "L1: Cut latency with Terraform", "L2: Built 14 tools", confirmedKeywords=["Kubernetes"]
    )
    prepare_test_user(email=user.email, tier=Tier.PRO, status=EntitlementStatus.EXPIRED)
    return version["id"]


@pytest.fixture
def comparison(api_client, version_id):
    return api_client.get(f"/tailored-cvs/{version_id}").json()


def revert_line(client, version_id, line_id):
    return client.post(f"/tailored-cvs/{version_id}/revert", {"lineId": line_id})


def test_shows_the_match_before_and_after(comparison):
    assert (comparison["matchPercentBefore"], comparison["matchPercentAfter"]) == (29, 57)


def test_shows_each_changed_and_added_line(comparison):
    changes = [
        (line["original"], line["tailored"], line["status"]) for line in comparison["changes"]
    ]

    assert changes == [(ORIGINAL, "Built [?] tools", "applied"), (None, "Kubernetes", "applied")]


def test_line_warning_names_the_removed_figure(comparison):
    assert comparison["changes"][0]["warnings"] == [{"key": "number_removed", "value": "14"}]


def test_warning_names_the_skill_that_was_not_added(comparison):
    assert comparison["warnings"] == [{"key": "unsupported_skill", "value": "Terraform"}]


def test_revert_restores_the_original_text(api_client, version_id):
    result = revert_line(api_client, version_id, "bullet-2").json()

    assert result["changes"][0]["status"] == "reverted"
    assert read_lines(version_id)["bullet-2"] == ORIGINAL


def test_revert_deletes_an_added_line(api_client, version_id, comparison):
    line_id = comparison["changes"][1]["lineId"]

    result = revert_line(api_client, version_id, line_id).json()

    assert result["matchPercentAfter"] == 29
    assert line_id not in read_lines(version_id)


def test_revert_keeps_the_report_current(api_client, version_id):
    result = revert_line(api_client, version_id, "bullet-2").json()

    assert result["cv"]["isReportOutdated"] is False


def test_revert_does_not_score_manual_edits(api_client, version_id):
    edit_line(version_id, "bullet-1", "Edited by hand")

    result = revert_line(api_client, version_id, "bullet-2").json()

    assert result["cv"]["isReportOutdated"] is True


def test_repeated_revert_changes_nothing(api_client, version_id):
    first_result = revert_line(api_client, version_id, "bullet-2").json()

    assert revert_line(api_client, version_id, "bullet-2").json() == first_result


def test_revert_keeps_a_later_edit(api_client, version_id):
    edit_line(version_id, "bullet-2", "Built 3 tools")

    response = revert_line(api_client, version_id, "bullet-2")

    assert response.json()["code"] == "line_changed"
    assert read_lines(version_id)["bullet-2"] == "Built 3 tools"


def test_unchanged_line_cannot_be_reverted(api_client, version_id):
    assert revert_line(api_client, version_id, "bullet-1").status_code == 404


def test_another_user_cannot_read_the_comparison(other_api_client, version_id):
    assert other_api_client.get(f"/tailored-cvs/{version_id}").status_code == 404


def test_another_user_cannot_revert(other_api_client, version_id):
    assert revert_line(other_api_client, version_id, "bullet-2").status_code == 404
