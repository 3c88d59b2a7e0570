import gc


def preload_application() -> None:
    """Load the language data at startup, so that no request or task waits for it."""
    # Imported here because every management command imports this module through config.celery.
    from ats.keywords import load_catalog
    from ats.language import detect_language
    from ats.scoring import load_dictionaries

    # The data is permanent: garbage collection can skip it, and forked workers share its pages.
    gc.disable()
    load_catalog()
    load_dictionaries()
    detect_language("Managed a team of five engineers")
    gc.freeze()
    gc.enable()
