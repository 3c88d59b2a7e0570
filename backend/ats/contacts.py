"""E-mail addresses, phone numbers and URLs in free text."""

import re

# Latin letters only, so that an address ends where unspaced CJK text begins.
EMAIL_CHARACTERS = "A-Za-z0-9À-ÖØ-öø-ÿ"
EMAIL = re.compile(
    rf"[{EMAIL_CHARACTERS}_][{EMAIL_CHARACTERS}_.%+'-]{{0,63}}"
    rf"@(?:[{EMAIL_CHARACTERS}-]{{1,63}}\.){{1,6}}[A-Za-z]{{2,24}}"
)
URL_PATH = r"[^\s<>|,;()\[\]\u3000-\u303f\uff00-\uffef]"
# A domain with no scheme needs a listed lowercase suffix, which "Node.js" and "ASP.NET" lack.
URL = re.compile(
    rf"(?i:https?://|www\.){URL_PATH}+"
    r"|(?<![A-Za-z0-9@._-])(?!(?i:asp|ado|vb)\.net|(?i:socket)\.io)(?:[A-Za-z0-9-]{1,63}\.){1,4}"
    r"(?:com|org|net|edu|gov|io|dev|me|app|ai|co|info|xyz|tech|site|page|blog|design|link|ee"
    r"|eu|uk|us|ca|au|de|at|ch|fr|es|mx|pt|br|it|nl|se|pl|ru|in|cn|jp|kr|sa|ae)"
    rf"(?![A-Za-z0-9@-])(?:/{URL_PATH}*)?"
)
PHONE_CANDIDATE = re.compile(
    r"(?<![A-Za-z\d/=#$€£¥₹_.-])(?:\(?[+＋] ?)?\(?\d(?:[ \u00a0()./‐‑–－-]{0,3}\d){6,18}(?![\d%@])"
)
YEAR = r"(?:19|20)\d\d"
NUMERIC_DATE = rf"(?:(?:\d\d?[./-]){{0,2}}{YEAR}|{YEAR}(?:[./-]\d\d?){{1,2}}|\d\d/\d\d)"
NON_PHONE_NUMBER = re.compile(
    rf"(?:\d\d?[ (]+)?\(?{NUMERIC_DATE}(?:[ ()/‐‑–-]+{NUMERIC_DATE})*(?:[ )]+\d\d?)?"
    r"|[1-9]\d{0,2}(?:[. ]\d{3})*[. ]000(?:[ –-]+[\d. ]+)?"  # Amounts and their ranges.
    r"|\d\d?(?:[. ]\d{3}){2}"
    r"|\(?\d\d?\.\d\d?[ /–-]+\d.*"  # Grades, such as 3.85/4.00.
    r"|\d{5}-\d{3,4}|\d{3}-\d{4}|\d{7}"  # Postal codes.
)
MIN_PHONE_DIGIT_COUNT = 7
MAX_PHONE_DIGIT_COUNT = 15


def find_emails(text: str) -> list[str]:
    return EMAIL.findall(text) if "@" in text else []


def find_urls(text: str) -> list[str]:
    if "." not in text:
        return []
    text_without_emails = EMAIL.sub(" ", text) if "@" in text else text
    return [url.rstrip(".:!?") for url in URL.findall(text_without_emails)]


def is_phone_number(candidate: str) -> bool:
    digit_count = sum(character.isdecimal() for character in candidate)
    if not MIN_PHONE_DIGIT_COUNT <= digit_count <= MAX_PHONE_DIGIT_COUNT:
        return False
    ascii_candidate = re.sub(r"\d", lambda digit: str(int(digit[0])), candidate)
    return not NON_PHONE_NUMBER.fullmatch(ascii_candidate)


def find_phone_numbers(text: str) -> list[str]:
    # A spaced slash or dash after a whole number separates two numbers.
    parts = re.split(r"(?<=[\d .-]{7}\d) [/–-] (?=[+(\d][\d ().-]{9})", text)
    candidates = [candidate for part in parts for candidate in PHONE_CANDIDATE.findall(part)]
    return [candidate for candidate in candidates if is_phone_number(candidate)]
