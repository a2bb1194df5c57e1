"""The question bank: its format, checks, versions and public schemas."""
