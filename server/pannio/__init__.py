"""Pannio's API and worker."""
