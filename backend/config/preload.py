import gc


def preload_application() -> None:
    """Load the language data at startup, so that no request or task waits for it."""
    # Imported here because every management command imports this module through config.celery.
    from ats.keywords import index_text
    from ats.language import SUPPORTED_LANGUAGES, detect_language
    from ats.scoring import load_dictionaries

    sample_text = "Managed a team of five engineers"
    load_dictionaries()
    detect_language(sample_text)
    for language in SUPPORTED_LANGUAGES:
        index_text(sample_text, language)

    # The data is permanent: later collections skip it, and forked workers share its pages.
    gc.collect()
    gc.freeze()
