"""The interface to the school's model server."""
