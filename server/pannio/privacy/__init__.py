"""Deletion requests and anonymisation."""
