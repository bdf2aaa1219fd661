"""The map, the public profile and the share page of approved workshops."""
