"""Students' and mentors' accounts."""
