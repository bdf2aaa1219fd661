"""A member's own workshop: its settings, invitations and mechanics."""
