"""Ratings of completed jobs."""
