def load_content() -> None:
    """Store the question bank in the database. The caller commits."""
