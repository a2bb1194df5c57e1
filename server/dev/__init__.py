"""The development entry point, its stand-ins and its sample data. Not part of a release."""
