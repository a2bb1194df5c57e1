"""Tables of common learner errors. A rule matches only where the wording is almost surely wrong."""
