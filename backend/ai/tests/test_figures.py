import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ai.facts.validator import FactValidator
from ats.language import SUPPORTED_LANGUAGES


def validate_text(text, source="", language="en", **options):
    validator = FactValidator(language=language, skill_source=text, name_source=text)
    return validator.validate_text(text, figure_source=source, **options)


@pytest.mark.parametrize(
    ("language", "text", "expected_text"),
    [
        ("en", "Cut costs by 40%", "Cut costs by [?]%"),
        ("en", "Saved $1.5M and €20,000.", "Saved $[?] and €[?]."),
        ("en", "Raised USD500k", "Raised USD[?]"),
        ("en", "Served 2 million users", "Served [?] users"),
        ("en", "Led twenty-five people", "Led [?] people"),
        ("en", "Hired between five and ten people", "Hired between [?] and [?] people"),
        ("en", "Shipped in one month", "Shipped in [?] month"),
        ("en", "Doubled revenue", "[?]× revenue"),
        ("en", "Made it 10x faster, at 200ms", "Made it [?]x faster, at [?]ms"),
        ("en", "Promoted in 2021", "Promoted in [?]"),
        ("es", "Dirigí a treinta y cinco personas", "Dirigí a [?] personas"),
        ("es", "Reduje costes un veinte por ciento", "Reduje costes un [?] por ciento"),
        ("fr", "Encadré quatre-vingt-dix-sept agents", "Encadré [?] agents"),
        ("fr", "Économisé 12 500 €, soit 8,5 %", "Économisé [?] €, soit [?] %"),
        ("de", "Leitete fünfundzwanzig Pflegekräfte", "Leitete [?] Pflegekräfte"),
        ("de", "Leitete ein zwölfköpfiges Team", "Leitete ein [?]köpfiges Team"),
        ("pt", "Atendi duzentos e dez clientes", "Atendi [?] clientes"),
        ("ru", "Руководил командой из двадцати пяти человек", "Руководил командой из [?] человек"),
        ("ar", "خفضت التكاليف بنسبة ٣٥٪", "خفضت التكاليف بنسبة [?]٪"),
        ("ar", "أدرت خمسة وعشرين موظفاً", "أدرت [?] موظفاً"),
        ("hi", "पाँच लाख ग्राहकों और २० शाखाओं को संभाला", "[?] ग्राहकों और [?] शाखाओं को संभाला"),
        ("zh", "带领五名工程师，成本降低百分之三十", "带领[?]名工程师，成本降低百分之[?]"),
        ("zh", "服务300万用户", "服务[?]用户"),
        ("ja", "売上を３０％向上し、三名を育成", "売上を[?]％向上し、[?]名を育成"),
        ("ko", "다섯 명의 팀으로 매출 3억 원 달성", "[?] 명의 팀으로 매출 [?] 원 달성"),
        ("en", "Closed CAD500k in FY2023", "Closed CAD[?] in FY[?]"),
        (
            "en",
            "Cut churn by a third and costs by two-thirds",
            "Cut churn by [?]% and costs by [?]%",
        ),
        ("en", "Drove double-digit growth", "Drove [?]% growth"),
        ("de", "Kosten um ein Drittel gesenkt", "Kosten um [?]% gesenkt"),
        ("ru", "Увеличил выручку в полтора раза", "Увеличил выручку в [?] раза"),
        ("zh", "成本降低三分之一", "成本降低[?]%"),
        ("it", "Ridotto i costi del 15%", "Ridotto i costi del [?]%"),
    ],
)
def test_replaces_invented_figure_with_placeholder(language, text, expected_text):
    assert validate_text(text, language=language).text == expected_text


@pytest.mark.parametrize(
    ("language", "source", "text"),
    [
        ("en", "1,000 users", "1000 users"),
        ("en", "$1.5M", "$1,500,000"),
        ("en", "1.5 million", "1500k"),
        ("en", "two hundred and five stores", "205 stores"),
        ("en", "twenty per cent", "20%"),
        ("en", "50% less", "cut by half"),
        ("en", "10-20%", "from 10% to 20%"),
        ("en", "03.2019 - 2021.06", "from 2019 to 2021"),
        ("es", "2.500 clientes", "dos mil quinientos clientes"),
        ("fr", "71 magasins", "soixante-et-onze magasins"),
        ("fr", "1\u202f000 clients", "mille clients"),
        ("de", "1,2 Mio. Euro", "1.200.000 Euro"),
        ("de", "325 Betten", "dreihundertfünfundzwanzig Betten"),
        ("pt", "2017", "desde dez. 2017"),
        ("pt", "23 lojas", "vinte e três lojas"),
        ("ru", "3 млн рублей", "трёх миллионов рублей"),
        ("ar", "25 موظفاً", "خمسة وعشرين موظفاً"),
        ("ar", "١٬٥٠٠ عميل", "1500 عميل"),
        ("hi", "2,50,000 ग्राहक", "2.5 लाख ग्राहक"),
        ("zh", "35,000名用户", "三万五千名用户"),
        ("zh", "提升30%", "提升百分之三十"),
        ("ja", "３万５０００件", "35,000件"),
        ("ko", "12명", "열두 명"),
        ("en", "halved build time", "cut build time by 50%"),
        ("en", "grew revenue 2x", "doubled revenue"),
        ("en", "$2-3M", "$2M to $3M"),
        ("de", "von 10 auf 20 %", "von 10 % auf 20 %"),
        ("zh", "10到20%", "10%至20%"),
        ("en", "Rs. 5 Cr", "₹5 crore"),
        ("en", "5 M&A deals", "five deals"),
        ("fr", "2 M€ et 1,2 Md€", "2 millions et 1,2 milliard"),
        ("fr", "multiplié les ventes par 2", "doublé les ventes"),
        ("de", "5 Fachkräfte", "fünf Personen"),
        ("de", "500 T€", "500.000 €"),
        ("pt", "R$ 2 mi", "R$ 2 milhões"),
        ("hi", "1.5 लाख", "डेढ़ लाख"),
        ("ja", "30%削減", "3割削減"),
        ("ko", "1억 2천만 원", "1.2억 원"),
    ],
)
def test_keeps_source_figure_in_another_notation(language, source, text):
    assert validate_text(text, source, language).text == text


@pytest.mark.parametrize(
    ("source", "text", "expected_text"),
    [
        ("Led 5 people", "Cut costs by 5%", "Cut costs by [?]%"),
        ("Cut costs by 20%", "Led 20 people", "Led [?] people"),
        ("Led 2 teams", "Saved $2 million", "Saved $[?]"),
        ("For 1.5 years", "For 15 years", "For [?] years"),
        ("Led 2 teams", "Doubled revenue", "[?]× revenue"),
        ("Led 3 teams", "Grew revenue 3x", "Grew revenue [?]x"),
        ("Doubled revenue", "Halved costs", "[?]% costs"),
        ("Led a team of 8 on 2M users", "Served 8M users", "Served [?] users"),
        ("Grew the team to 12 with 30% less churn", "Grew 12%", "Grew [?]%"),
        ("Used S3", "Led 3 people", "Led [?] people"),
    ],
)
def test_replaces_source_digits_with_another_meaning(source, text, expected_text):
    assert validate_text(text, source).text == expected_text


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "Moved B2B data to S3 and EC2"),
        ("en", "Added two-factor login (2FA) to one of the 3D tools"),
        ("en", "Often held 1:1 meetings on Six Sigma"),
        ("en", "Sold SİX products"),
        ("en", "Ran half-day COVID-19 courses, audited by a third party"),
        ("hi", "संयुक्त अरब अमीरात में काम किया"),
        ("en", "Analysis is only half the job"),
        ("es", "Mil gracias por su tiempo"),
        ("fr", "J’apporte un regard neuf"),
        ("de", "Ich gebe auf jedes Detail Acht."),
        ("ar", "أنا متاح يوم الاثنين"),
        ("zh", "做到万无一失，万分感谢"),
        ("ja", "二人三脚で貢献します"),
        ("es", "Dirigí un equipo"),
        ("fr", "Dirigé une équipe"),
        ("de", "Leitete ein Team und achtete auf Qualität"),
        ("pt", "Liderei uma equipe dos clientes"),
        ("ru", "Один из авторов модуля для 1С"),
        ("ar", "كنت أحد أعضاء الفريق"),
        ("hi", "एक टीम का नेतृत्व किया"),
        ("zh", "作为一名工程师，十分重视统一的零售平台和第三方接口"),
        ("zh", "将各系统统一成平台"),
        ("ja", "一貫して十分な品質を確保"),
        ("ko", "이 회사의 사원으로 백오피스 구조를 개선"),
    ],
)
def test_keeps_words_that_are_not_figures(language, text):
    assert validate_text(text, language=language).text == text


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "Two things draw me to the role. These two projects took three main steps."),
        ("es", "Me interesa por dos razones"),
        ("fr", "Ces deux expériences m’ont formée"),
        ("de", "Ich bewerbe mich aus zwei Gründen"),
        ("pt", "Segui três etapas"),
        ("ru", "Я пишу по двум причинам"),
        ("ar", "اتبعت ثلاث خطوات"),
        ("hi", "इसके दो कारण हैं"),
        ("zh", "我的优势体现在三个方面"),
        ("ja", "志望理由は2つあります"),
        ("ko", "두 가지 이유로 지원합니다"),
    ],
)
def test_keeps_a_count_of_the_texts_own_points(language, text):
    assert validate_text(text, language=language).text == text


@pytest.mark.parametrize(
    ("text", "source", "expected_text"),
    [
        ("Saved [X] hours and XX% of $[amount]", "", "Saved [?] hours and [?]% of $[?]"),
        ("Cut XML errors by X%", "Fixed XML errors", "Cut XML errors by [?]%"),
        ("I admire [Company Name]", "", "I admire [?]"),
        ("成本降低[X]%", "", "成本降低[?]%"),
        ("Advised [confidential]", "Client: [confidential]", "Advised [confidential]"),
        ("Read items[index]", "", "Read items[index]"),
    ],
)
def test_normalizes_only_the_models_own_placeholders(text, source, expected_text):
    assert validate_text(text, source).text == expected_text


def test_warning_names_each_removed_figure_once():
    result = validate_text("Cut costs by 40% and delays by 40% in six months")

    assert result.warnings == (
        {"key": "number_removed", "value": "40%"},
        {"key": "number_removed", "value": "six"},
    )


@pytest.mark.parametrize(
    ("language", "text", "expected_text"),
    [
        ("en", "I returned HTTP 404 to 900 clients.", "I returned HTTP 404 to [?] clients."),
        ("en", "We used TLS 1.3 on port 443.", "We used TLS 1.3 on port 443."),
        (
            "en",
            "An address has 32 bits. I led 8 people.",
            "An address has 32 bits. I led [?] people.",
        ),
        ("en", "I would run 3 replicas.", "I would run 3 replicas."),
        ("en", "I made the lookup O(1).", "I made the lookup O(1)."),
        ("en", "Latency dropped to 80 ms.", "Latency dropped to [?] ms."),
        ("en", "Saturation should stay above 94%.", "Saturation should stay above 94%."),
        ("en", "I usually saved 30%.", "I usually saved [?]%."),
        ("de", "Der Regelsatz beträgt 19 %.", "Der Regelsatz beträgt 19 %."),
        ("en", "That is a 40% saving.", "That is a [?]% saving."),
        (
            "es",
            "Con el código 200 atendí a 50 clientes.",
            "Con el código 200 atendí a [?] clientes.",
        ),
        (
            "de",
            "Ein Byte hat 8 Bit. Ich hatte 9 Server.",
            "Ein Byte hat 8 Bit. Ich hatte [?] Server.",
        ),
        ("zh", "接口返回404。我带领8人。", "接口返回404。我带领[?]人。"),
        ("ja", "HTTP 500を20件修正しました。", "HTTP 500を[?]件修正しました。"),
    ],
)
def test_keep_general_facts_removes_only_personal_figures(language, text, expected_text):
    assert validate_text(text, language=language, keep_general_facts=True).text == expected_text


@settings(deadline=None, derandomize=True)
@given(
    text=st.text(alphabet="019٣５,. \n%-kMİıſßsixtenfv万十一"),
    language=st.sampled_from(SUPPORTED_LANGUAGES),
)
def test_text_is_supported_by_itself(text, language):
    assert validate_text(text, text, language).text == text
