"""Courses, and the classes that take them."""
