from ai.redaction import ContactMask, redact_cv
from ats.document import Cv, CvLine, CvSection, LineKind, SectionKind

SUMMARY = "Dana Reyes is a nurse: dana@example.com, +44 20 7946 0958"


def build_section(kind, text, line_kind=LineKind.TEXT):
    return CvSection(kind, kind.title(), kind, (CvLine(f"{kind}-1", text, line_kind),))


CV = Cv(
    "en",
    (
        build_section(SectionKind.CONTACT, "DANA REYES", LineKind.NAME),
        build_section(SectionKind.SUMMARY, SUMMARY),
        build_section(SectionKind.REFERENCES, "Sam Okafor, 4 Mill Lane"),
    ),
)


def test_redacted_cv_holds_no_contact_data_and_no_tokens():
    assert redact_cv(CV) == "Summary\n is a nurse: , "


def test_masked_cv_has_tokens_in_place_of_contact_data():
    assert ContactMask(CV).mask_cv() == "Summary\n[contact-a] is a nurse: [contact-b], [contact-c]"


def test_does_not_mask_a_name_inside_a_word():
    mask = ContactMask(Cv("en", (build_section(SectionKind.CONTACT, "Dan", LineKind.NAME),)))

    assert mask.mask_text("Dan joined Danone") == "[contact-a] joined Danone"


def test_restores_masked_text():
    mask = ContactMask(CV)

    assert mask.restore_text(mask.mask_text(SUMMARY)) == SUMMARY


def test_deletes_unassigned_token():
    assert ContactMask(CV).restore_text("Call me [contact-z]") == "Call me"
