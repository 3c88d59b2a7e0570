"""Rules about the uploaded file. Exporting from a template fixes all of them."""

from ats.document import ParserRisk, SourceLayout
from ats.scoring.findings import Finding, create_excerpt
from ats.scoring.messages import Message, MessageKey

POINTS_AND_KEY_BY_RISK = {
    ParserRisk.COLUMNS: (20, MessageKey.LAYOUT_COLUMNS),
    ParserRisk.TEXT_BOXES: (16, MessageKey.LAYOUT_TEXT_BOXES),
    ParserRisk.TABLES: (12, MessageKey.LAYOUT_TABLES),
    ParserRisk.HEADERS_FOOTERS: (6, MessageKey.LAYOUT_HEADERS_FOOTERS),
    ParserRisk.IMAGES: (4, MessageKey.LAYOUT_IMAGES),
}
SCRAMBLING_RISKS = {ParserRisk.COLUMNS, ParserRisk.TEXT_BOXES, ParserRisk.TABLES}
HIDDEN_TEXT_POINTS = 16
TINY_TEXT_POINTS = 4
MAX_UNREADABLE_POINTS = 20


def check_parser_risks(layout: SourceLayout) -> list[Finding]:
    return [
        Finding(points, Message(key), scrambles_text=risk in SCRAMBLING_RISKS)
        for risk, (points, key) in POINTS_AND_KEY_BY_RISK.items()
        if risk in layout.parser_risks
    ]


def check_readability(layout: SourceLayout) -> list[Finding]:
    return [
        *_check_samples(layout.hidden_text_samples, HIDDEN_TEXT_POINTS, MessageKey.HIDDEN_TEXT),
        *_check_samples(layout.tiny_text_samples, TINY_TEXT_POINTS, MessageKey.TINY_TEXT),
        *_check_unreadable_characters(layout.unreadable_character_count),
    ]


def _check_samples(samples: tuple[str, ...], points: int, key: MessageKey) -> list[Finding]:
    if not samples:
        return []
    return [Finding(points, Message(key, {"excerpt": create_excerpt(samples[0])}))]


def _check_unreadable_characters(count: int) -> list[Finding]:
    if count == 0:
        return []
    message = Message(MessageKey.UNREADABLE_CHARACTERS, {"count": count})
    return [Finding(min(count, MAX_UNREADABLE_POINTS), message, scrambles_text=True)]
