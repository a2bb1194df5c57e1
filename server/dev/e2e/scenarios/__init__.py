"""Functions that arrange or read server state for an end-to-end test. They return JSON."""
