"""A student's run of a diagnostic or remeasure form, and its bands."""
