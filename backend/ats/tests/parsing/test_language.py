import pytest

from ats.language import detect_language

ENGLISH_TERMS = (
    "Senior Software Engineer, Machine Learning, Amazon Web Services, Spring Boot, React Native, "
    "Continuous Integration, https://github.com/maya"
)


@pytest.mark.parametrize(
    ("expected_language", "text"),
    [
        (
            "en",
            "Built the payment services and led the move to the cloud with a team of five people",
        ),
        (
            "es",
            "Desarrollé los servicios de pago y dirigí la migración a la nube con un equipo",
        ),
        ("fr", "Développement des services de paiement et migration vers le cloud avec une équipe"),
        (
            "de",
            "Entwicklung der Zahlungsdienste und Leitung der Migration in die Cloud",
        ),
        (
            "pt",
            "Desenvolvi os serviços de pagamento e liderei a migração para a nuvem com uma equipe",
        ),
        (
            "it",
            "Ho sviluppato i servizi di pagamento e guidato la migrazione al cloud con un gruppo",
        ),
        ("ru", "Разработала платёжные сервисы и руководила переходом в облако"),
        ("ar", "طورت خدمات الدفع وقدت عملية الانتقال إلى السحابة مع الفريق"),
        ("hi", "भुगतान सेवाएँ बनाईं और टीम के साथ क्लाउड पर जाने का नेतृत्व किया"),
        ("zh", "负责开发支付服务并带领团队迁移到云平台"),
        ("ja", "決済サービスを開発し、クラウド移行を主導"),
        ("ko", "결제 서비스를 개발하고 클라우드 전환을 주도"),
    ],
)
def test_ignores_english_technical_terms(expected_language, text):
    assert detect_language(f"{ENGLISH_TERMS}\n{text}") == expected_language


@pytest.mark.parametrize(
    "text", ["", "2019 – 2021", "Python, SQL, Docker, Kubernetes", f"王一民 {ENGLISH_TERMS}"]
)
def test_defaults_to_english(text):
    assert detect_language(text) == "en"
