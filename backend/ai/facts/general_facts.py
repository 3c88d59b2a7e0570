"""Distinguishes technical knowledge ("HTTP 404") from claims about the speaker's own work."""

import regex

from ai.facts.figures import Figure
from ai.facts.lexicon import compile_pattern, load_lexicon

UNIVERSAL_TECHNICAL_LABEL = (
    r"HTTPS?|TLS|SSL|SHA|AES|RSA|UTF|RFC|ISO|IEC|IEEE|DIN|IFRS|IAS|ICD|SOC|RAID|OAuth|WCAG|OSI"
    r"|Python|Java|Base|status|code|error|port|version|layer|O\([^()]{0,12}"
)
# These codes are rarely quantities, unlike 200, 400 and 500.
HTTP_STATUS_PATTERN = regex.compile(r"20[1246]|30[12478]|40[13459]|42[29]|50[234]")
CURRENCY_PATTERN = regex.compile(r"\p{Sc}")
SENTENCE_PATTERN = regex.compile(r".+?(?:[.!?\u061f\u0964](?=\s)|[\u3002\uff01\uff1f]|$)", regex.M)


def is_general_fact(figure: Figure, text: str, language: str) -> bool:
    """Return whether figure is an identifier, or its sentence is impersonal or hypothetical."""
    sentence = next(
        match[0] for match in SENTENCE_PATTERN.finditer(text) if match.end() > figure.start
    )
    is_general = _is_general_sentence(sentence, language)
    if figure.is_percentage or _is_money(text, figure):
        # These usually state a personal result, except in a rule: "it should stay above 94%".
        rule_pattern = compile_pattern(load_lexicon(language).rule_marker)
        return is_general and rule_pattern.search(sentence) is not None
    return is_general or _is_identifier(text, figure, language)


def _is_general_sentence(sentence: str, language: str) -> bool:
    lexicon = load_lexicon(language)
    if compile_pattern(lexicon.hypothetical_marker).search(sentence):
        return True
    return not compile_pattern(lexicon.personal_marker).search(sentence)


def _is_money(text: str, figure: Figure) -> bool:
    return CURRENCY_PATTERN.search(text[max(0, figure.start - 2) : figure.end + 2]) is not None


def _is_identifier(text: str, figure: Figure, language: str) -> bool:
    label = f"{UNIVERSAL_TECHNICAL_LABEL}|{load_lexicon(language).technical_label}"
    if compile_pattern(rf"(?<=(?<!\p{{Latin}})(?:{label})[ /-]?)").match(text, figure.start):
        return True
    return HTTP_STATUS_PATTERN.fullmatch(text[figure.start : figure.end]) is not None
