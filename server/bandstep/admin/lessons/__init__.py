"""The lessons that a school writes."""
