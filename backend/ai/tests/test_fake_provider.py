from uuid import uuid4

import pytest

from ats.language import SUPPORTED_LANGUAGES
from cvs.tests.factories import CvFactory, JobDescriptionFactory
from dev.fake_ai.writing import rank_lines


@pytest.fixture
def post_with_fake(api_client, user, settings):
    settings.TEXT_PROVIDER = "dev.fake_ai.text_provider.FakeTextProvider"

    def send_request(path, language="en", **payload):
        cv, job = CvFactory(user=user, language=language), JobDescriptionFactory(user=user)
        ids = {"id": uuid4(), "cvId": cv.id, "jobDescriptionId": job.id}
        return api_client.post(path, ids | payload).json()

    return send_request


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_quantified_rewrite_demonstrates_the_placeholder(post_with_fake, language):
    rewrite = post_with_fake("/rewrites", language, lineId="bullet-2", prompt="more quantified")

    assert rewrite["warnings"] == [{"key": "number_removed", "value": "25%"}]


@pytest.mark.parametrize("language", SUPPORTED_LANGUAGES)
def test_letter_quotes_the_cv_and_invents_nothing(post_with_fake, language):
    letter = post_with_fake("/cover-letters", language, tone="formal", length="standard")

    assert "Cut checkout latency by 38%" in letter["body"]
    assert letter["warnings"] == []


def test_tailoring_rewords_bullets(post_with_fake):
    version = post_with_fake("/tailored-cvs")

    assert version["sections"][1]["items"][2]["text"].startswith("Delivered internal tools")


@pytest.mark.parametrize(
    "line",
    [
        "Led teams for eight years. Enjoys hard problems and short meetings.",
        "Platform Engineer, Northwind Payments | Mar 2022 - Present",
        "A payments company with offices in four countries",
    ],
)
def test_achievement_ranks_before_a_line_that_is_closer_to_the_job(line):
    achievement = "Built internal tools for the support team"

    assert rank_lines([line, achievement], line, "en") == [achievement, line]
