"""A member's own workshop: its settings, its mechanics and their invitations."""
