"""One-to-one chat between a student and a mentor."""
