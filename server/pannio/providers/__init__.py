"""Interfaces to the outside world, and the implementations that ship."""
