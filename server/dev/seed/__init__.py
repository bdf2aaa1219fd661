"""Fictitious sample data for Berlin, created through the API with a backdated clock."""
