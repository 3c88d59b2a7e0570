import pytest

from ai.prompt import build_prompt


@pytest.fixture
def template_path(tmp_path):
    path = tmp_path / "task.md"
    path.write_text("Use a $tone tone.")
    return path


def test_fills_variables_and_names_the_language(template_path):
    prompt = build_prompt(template_path, language="de", data={}, variables={"tone": "formal"})

    assert prompt.instructions.startswith("Use a formal tone.")
    assert "Write in German." in prompt.instructions


def test_identifies_an_unsupported_language_by_its_code(template_path):
    prompt = build_prompt(template_path, language="it", data={}, variables={"tone": "formal"})

    assert 'Write in the language with ISO 639-1 code "it".' in prompt.instructions
