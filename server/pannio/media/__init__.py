"""Uploads and their signed URLs."""
