"""Marking, bands and cycle rules as pure functions: no Flask, no SQLAlchemy."""
