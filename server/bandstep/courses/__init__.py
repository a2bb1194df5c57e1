"""Courses, lessons and tasks."""
