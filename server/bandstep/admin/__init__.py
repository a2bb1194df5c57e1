"""The school's console at /admin."""
