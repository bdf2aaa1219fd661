"""Commands that span jobs, offers and payments."""
