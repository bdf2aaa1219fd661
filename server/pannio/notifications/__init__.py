"""The inbox, and delivery by push and email."""
