"""Built-in observations on essays and recordings. They never give a band."""
