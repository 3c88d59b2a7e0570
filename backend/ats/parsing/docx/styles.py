"""Resolves formatting through document defaults, style inheritance and direct formatting."""

from ats.parsing.docx.elements import Element, W, get_value, parse_integer
from ats.parsing.model import TextStyle, is_white

Properties = dict[str, str]

MAX_INHERITANCE_DEPTH = 10
DEFAULT_HALF_POINT_SIZE = 20
WHITE = 0xFFFFFF


def read_properties(element: Element | None) -> Properties:
    """Flatten a pPr or rPr element into {child name: value}."""
    properties = {}
    for child in [] if element is None else element.iterchildren(f"{W}*"):
        name = str(child.tag).removeprefix(W)
        if name == "numPr":
            value = get_value(child, "numId")
        elif name == "pBdr":
            value = get_value(child, "bottom") or get_value(child, "top")
        elif name == "spacing":
            value = child.get(f"{W}before")
        elif name == "shd":
            value = child.get(f"{W}color" if child.get(f"{W}val") == "solid" else f"{W}fill")
        else:
            value = child.get(f"{W}val", "true")
        if value is not None:
            properties[name] = value
    return properties


def is_enabled(properties: Properties, name: str) -> bool:
    return properties.get(name, "0") not in ("0", "false", "off", "none", "nil")


def is_colored_fill(fill: str | None) -> bool:
    return not is_white(parse_integer(fill, WHITE, base=16))


def build_text_style(properties: Properties) -> TextStyle:
    suffix = "Cs" if is_enabled(properties, "rtl") else ""
    size = properties.get(f"sz{suffix}") or properties.get("sz")
    return TextStyle(
        size=parse_integer(size, DEFAULT_HALF_POINT_SIZE) / 2,
        is_bold=is_enabled(properties, "b") or is_enabled(properties, f"b{suffix}"),
        is_italic=is_enabled(properties, "i"),
        color=parse_integer(properties.get("color"), base=16),
        has_caps=is_enabled(properties, "caps") or is_enabled(properties, "smallCaps"),
    )


class StyleSheet:
    def __init__(self, root: Element) -> None:
        self._styles = {style.get(f"{W}styleId"): style for style in root.iter(f"{W}style")}
        self._resolved_styles: dict[str | None, Properties] = {}
        self._defaults = read_properties(root.find(f"{W}docDefaults/{W}rPrDefault/{W}rPr"))
        default_style = root.find(f"{W}style[@{W}type='paragraph'][@{W}default='1']")
        self._default_style_id = None if default_style is None else default_style.get(f"{W}styleId")

    def resolve_paragraph(self, paragraph: Element) -> Properties:
        style = self._resolve_style(get_value(paragraph, "pPr/pStyle") or self._default_style_id)
        return self._defaults | style | read_properties(paragraph.find(f"{W}pPr"))

    def resolve_run(self, run: Element, paragraph_properties: Properties) -> Properties:
        direct = read_properties(run.find(f"{W}rPr"))
        return paragraph_properties | self._resolve_style(direct.get("rStyle")) | direct

    def has_shading(self, style_id: str | None) -> bool:
        style = self._styles.get(style_id)
        return style is not None and style.find(f".//{W}shd") is not None

    def _resolve_style(self, style_id: str | None, depth: int = 0) -> Properties:
        style = self._styles.get(style_id)
        if style_id is None or style is None or depth > MAX_INHERITANCE_DEPTH:
            return {}
        if style_id not in self._resolved_styles:
            self._resolved_styles[style_id] = (
                self._resolve_style(get_value(style, "basedOn"), depth + 1)
                | read_properties(style.find(f"{W}pPr"))
                | read_properties(style.find(f"{W}rPr"))
            )
        return self._resolved_styles[style_id]
