"""Builds the API and the worker from environment variables."""
