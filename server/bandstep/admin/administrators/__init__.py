"""Administrators' own accounts and sessions."""
