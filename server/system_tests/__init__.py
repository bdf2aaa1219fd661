"""Tests that run real server processes. Each directory has its own npm script."""
