import pytest

from ats.keywords import Keyword, SkillKind, extract_keywords
from ats.keywords.skills import load_skills


def extract_terms(text, **options):
    return [keyword.term for keyword in extract_keywords(text, **options)]


def test_hard_skills_precede_soft_skills_and_weigh_double():
    assert extract_keywords("You bring teamwork and k8s.") == [
        Keyword("kubernetes", "k8s", SkillKind.HARD, 2),
        Keyword("teamwork", "teamwork", SkillKind.SOFT, 1),
    ]


def test_aliases_of_one_skill_give_one_keyword():
    assert extract_terms("We run Kubernetes, and you will own our k8s.") == ["Kubernetes"]


def test_title_ranks_before_requirements_and_requirements_before_duties():
    text = "Responsibilities\nRun Docker.\nRequirements\nPython"

    assert extract_terms(text, title="Kafka Lead") == ["Kafka", "Python", "Docker"]


@pytest.mark.parametrize(
    "text", ["", " \n", "?!", "We are a nice bunch near the station. Come and say hello on Monday."]
)
def test_post_without_skills_has_no_keywords(text):
    assert extract_keywords(text) == []


@pytest.mark.parametrize(
    ("text", "expected_terms"),
    [
        ("You have experience with FlowLogix.", ["FlowLogix"]),
        ("You must have a valid QXTA certification.", ["QXTA"]),
        ("You will run Kafka, Redpanda and Hapi.js.", ["Kafka", "Redpanda", "Hapi.js"]),
        ("Knowledge of dry stone walls and hedgelaying.", ["dry stone walls", "hedgelaying"]),
        ("Solid knowledge of modern kiln techniques.", ["kiln"]),
        ("Requirements\nSQL, cube partitions and Python", ["SQL", "Python", "cube partitions"]),
    ],
)
def test_uncatalogued_skill_is_extracted(text, expected_terms):
    assert extract_terms(text) == expected_terms


@pytest.mark.parametrize(
    "text",
    [
        "You have experience in a similar role.",
        "Experience in a fast-paced environment is required.",
        "You have knowledge of the latest tools and technologies.",
        "Experience in answering difficult questions.",
        "You have the ability to meet our CEO in the USA ASAP.",
    ],
)
def test_generic_requirement_is_not_a_skill(text):
    assert extract_terms(text) == []


@pytest.mark.parametrize(
    "ignored_text",
    [
        "Benefits\nSpanish on Fridays\nA budget for AWS exams",
        "What we offer: coaching and a budget for AWS exams.",
        "We offer health insurance and leadership coaching.",
        "We are an equal opportunity employer and follow GDPR.",
        "Please send your CV in English.",
        "See https://example.com/java/docker or write to sql@example.com",
        "\nWe look after you\n- Free parking\n- First aid courses",
        "Life at Northfield\nCoaching and a Slack channel",
        "You will liaise with Housekeeping and Engineering.",
        "About us\nOur machine learning changes logistics.",
        "We can offer you:\n- Counselling\n- Physiotherapy",
        "Northfield is a family-run firm in real estate.",
        "Benefits\n- Continuing Education Credits\n- Massage",
        "Our process\nPair programming and system design",
    ],
)
def test_text_that_is_not_about_the_job_is_ignored(ignored_text):
    assert extract_terms(f"Requirements\nPython\n{ignored_text}") == ["Python"]


def test_requirements_after_benefits_are_read():
    assert extract_terms("Benefits\nFree Spanish\nYour profile\nPython") == ["Python"]


def test_requirement_under_an_unknown_heading_after_benefits_is_read():
    assert extract_terms("Perks\nFruit\nYour superpowers\nExperience with Python") == ["Python"]


@pytest.mark.parametrize(
    "text",
    [
        "Benefits: a car\nYou do the payroll.",
        "Salary: £30,000\nBenefits: a car\nYou do the payroll.",
        "Clerk Salary: £30,000. You do the payroll.",
        "Perks\n- A car\nA typical day\n- Do the payroll",
        "Perks\nA car\n\nA typical day\nDo the payroll",
        "About us\nWe make toys.\nA typical day\nDo the payroll.",
    ],
)
def test_ignored_section_ends_without_a_known_heading(text):
    assert extract_terms(text) == ["payroll"]


def test_post_in_an_unsupported_language_gives_only_names():
    text = "Vi söker en utvecklare med erfarenhet av Python och Docker samt goda kunskaper i SQL."

    assert extract_terms(text) == ["Python", "Docker", "SQL"]


def test_heading_word_inside_a_bullet_starts_no_section():
    text = "Requirements\nBenefits administration\nPayroll"

    assert extract_terms(text) == ["Benefits administration", "Payroll"]


def test_capitalized_heading_word_inside_a_sentence_starts_no_section():
    assert extract_terms("You will explain Benefits Statements in Zendesk.") == ["Zendesk"]


def test_benefit_word_in_a_listed_duty_excludes_nothing():
    text = "Duties\n- Track parental leave and run the payroll\nRequirements\n- Workday"

    assert extract_terms(text) == ["Workday", "payroll"]


def test_product_before_a_benefit_in_one_sentence_is_kept():
    assert extract_terms("Kubernetes all day and a competitive salary.") == ["Kubernetes"]


def test_company_name_is_ignored():
    assert extract_terms("You will write Python for Snowflake.", company="Snowflake") == ["Python"]


def test_company_name_is_ignored_without_its_legal_form():
    text = "You will write Python for Snowflake."

    assert extract_terms(text, company="Snowflake Inc.") == ["Python"]


def test_company_name_is_inferred_from_the_text():
    text = "Join BrightPath today. You have experience with Python and BrightPath."

    assert extract_terms(text) == ["Python"]


def test_location_is_ignored():
    assert extract_terms("You will write Python in Java.", location="Java, Indonesia") == ["Python"]


def test_acronym_of_an_organization_is_ignored():
    text = "You must have Python and a pass from the Quarry Trade Association (QTA)."

    assert extract_terms(text) == ["Python"]


@pytest.mark.parametrize(
    "text",
    [
        "You will write Python, reporting to the owner.",
        "You will write Python in an automated, bright hall.",
        "You will write Python for the Sous Chef.",
        "You must have Python and reliable transportation.",
    ],
)
def test_phrase_that_only_resembles_a_skill_is_ignored(text):
    assert extract_terms(text) == ["Python"]


def test_job_title_of_a_colleague_is_not_a_skill():
    assert extract_terms("You will write Python with our project managers.") == ["Python"]


def test_hard_skill_written_as_a_verb_is_shown_as_its_noun():
    assert extract_terms("You will automate the checks.") == ["Automation"]


def test_only_the_lowest_degree_is_a_keyword():
    assert extract_terms("You have a PhD or a bachelor's degree.") == ["bachelor's degree"]


def test_nationality_is_not_a_language_skill():
    assert extract_terms("You will visit German factories. Fluent French is a plus.") == ["French"]


def test_everyday_noun_is_a_skill_in_the_title():
    assert extract_terms("You will visit shops.", title="Sales Lead") == ["Sales"]


def test_everyday_noun_is_not_a_skill_as_the_name_of_a_team():
    assert extract_terms("You will sit beside our sales team.") == []


def test_keywords_are_limited_to_60():
    labels = [skill.get_label("en") for skill in load_skills().values()]

    assert len(extract_keywords("\n".join(labels[:200]))) == 60


def test_requirement_before_a_legal_condition_is_not_a_heading():
    text = "Requirements:\nSQL.\nPython\nBackground check needed.\nDocker"

    assert extract_terms(text) == ["SQL", "Python", "Docker"]


def test_title_is_not_a_heading():
    text = "Northfield uses machine learning.\nResponsibilities\nCold calling"

    assert extract_terms(text, title="Account Executive") == ["Cold calling"]


def test_elided_german_compound_is_completed():
    text = "Sie verfügen über eine hohe Team- und Kommunikationsfähigkeit."

    assert extract_terms(text) == ["Teamfähigkeit", "Kommunikationsfähigkeit"]
