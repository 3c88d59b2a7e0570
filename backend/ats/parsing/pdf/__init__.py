"""PDF to paragraphs: words, then fragments, then columns, then wrapped lines."""
