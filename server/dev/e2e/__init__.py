"""The processes that Playwright starts for the end-to-end tests."""
