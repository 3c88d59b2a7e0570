import pytest

from ats.keywords import find_catalog_skills


def find_skill_ids(text, language="en"):
    return [keyword.key for keyword in find_catalog_skills(text, language)]


@pytest.mark.parametrize("template", ["({})", "{},", "{}.", "x/{}/y", "“{}”", "-{};", "、{}。"])
@pytest.mark.parametrize(
    ("term", "expected_id"),
    [("C++", "cpp"), ("C#", "c-sharp"), (".NET", "dotnet"), ("CI/CD", "ci-cd")],
)
def test_symbolic_name_matches_beside_punctuation(template, term, expected_id):
    assert find_skill_ids(template.format(term)) == [expected_id]


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("JavaScript", "javascript"),
        ("k8s", "kubernetes"),
        ("NodeJS", "node-js"),
        ("node js", "node-js"),
        ("React Native", "react-native"),
        ("wrote unit tests", "unit-testing"),
        ("LLMs", "large-language-models"),
        ("mentored", "mentoring"),
        ("virtualization", "virtualisation"),
        ("routing & switching", "routing-and-switching"),
    ],
)
def test_spelling_resolves_to_one_skill(text, expected_id):
    assert find_skill_ids(text) == [expected_id]


@pytest.mark.parametrize(
    ("language", "text", "expected_id"),
    [
        ("es", "GESTION DE PROYECTOS", "project-management"),
        ("fr", "l'analyse des données", "data-analysis"),
        ("pt", "negociações", "negotiation"),
        ("de", "mit verteilten Systemen", "distributed-systems"),
        ("de", "Projektmanagementerfahrung", "project-management"),
        ("de", "Pythonkenntnisse", "python"),
        ("de", "Kundendatenanalyse", "data-analysis"),
        ("ru", "машинного обучения", "machine-learning"),
        ("ar", "وبالذكاء الاصطناعي", "artificial-intelligence"),
        ("ar", "لتحليل البيانات", "data-analysis"),
        ("hi", "डेटा विश्लेषण में", "data-analysis"),
        ("zh", "负责数据分析工作", "data-analysis"),
        ("ja", "機械学習を用いた", "machine-learning"),
        ("ko", "데이터분석을", "data-analysis"),
        ("ko", "Python으로", "python"),
    ],
)
def test_inflected_label_matches(language, text, expected_id):
    assert find_skill_ids(text, language) == [expected_id]


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("Our services are written in Go.", ["go"]),
        ("Go developer", ["go"]),
        ("python, go, rust", ["python", "go", "rust"]),
        ("Python or R", ["python", "r"]),
        ("C/C++", ["c", "cpp"]),
        ("Five years in IT", ["information-technology"]),
        ("Excel and Word", ["microsoft-excel", "microsoft-word"]),
    ],
)
def test_ambiguous_label_matches_in_skill_context(text, expected_ids):
    assert find_skill_ids(text) == expected_ids


@pytest.mark.parametrize(
    "text",
    [
        "Go the extra mile and make it happen.",
        "Ready to go?",
        "A real Go-getter",
        "MAKE IT HAPPEN",
        "YOU CAN GO FAR. IT IS A GREAT JOB.",
        "Excel in a busy place and react quickly.",
        "We closed our Series C.",
        "Meet C-level people",
        "John R. Smith",
        "Either (a) this, (b) that or (c) both",
        "Starts in Spring 2027",
    ],
)
def test_ordinary_use_of_ambiguous_label_does_not_match(text):
    assert find_skill_ids(text) == []


def test_pronoun_beside_a_skill_is_not_information_technology():
    assert find_skill_ids("If you know Python, it helps.") == ["python"]


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "new markets"),
        ("en", "business objectives"),
        ("en", "designated systems"),
        ("en", "a machine, learning"),
        ("en", "full-time study"),
        ("es", "la comunidad"),
        ("ar", "في الرياض"),
        ("hi", "जापान में"),
        ("ja", "アスタリスク"),
    ],
)
def test_similar_words_do_not_match(language, text):
    assert find_skill_ids(text, language) == []


def test_term_omits_an_attached_arabic_conjunction():
    assert find_catalog_skills("وتحليل البيانات", "ar")[0].term == "تحليل البيانات"
