"""CV parsing, scoring and keyword matching. Local, deterministic and independent of Django."""
