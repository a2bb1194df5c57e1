"""Changes that issue passwords, and the slips that show them."""
