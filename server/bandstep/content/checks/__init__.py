"""Editorial rules for a question bank that parses."""
