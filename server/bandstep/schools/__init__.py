"""Schools, their users and classes, and who may see whom."""
