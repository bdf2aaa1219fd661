"""Disputes and their resolution by a reviewer."""
