"""Eager loading of the data that is otherwise loaded on first use."""

from ats.keywords.labels import load_label_table
from ats.keywords.role_inference import load_title_table
from ats.keywords.skills import get_catalog_words
from ats.keywords.vocabulary import load_cue_table
from ats.language import SUPPORTED_LANGUAGES
from ats.word_ranks import RANKED_LANGUAGES, load_word_ranks


def load_catalog() -> None:
    """Load the catalog and word lists of every language, so that no request waits for them."""
    for language in SUPPORTED_LANGUAGES:
        load_label_table(language)
        load_title_table(language)
        load_cue_table(language)
    get_catalog_words()
    for language in RANKED_LANGUAGES:
        load_word_ranks(language)
