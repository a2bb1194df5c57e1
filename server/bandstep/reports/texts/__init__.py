"""The English source of the criterion texts. Their translations are in ../translations."""
