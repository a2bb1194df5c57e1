"""Each cycle's groups of drills on weak criteria."""
