"""The diagnose, practise and remeasure cycle."""
