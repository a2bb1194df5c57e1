"""Which mentor each student has."""
