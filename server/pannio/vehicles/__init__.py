"""Vehicles, their documents and their service history."""
