"""The question bank as immutable values: no files, no database."""
