"""Held payments and the operations that settle them."""
