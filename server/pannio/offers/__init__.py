"""Fixed-price offers."""
