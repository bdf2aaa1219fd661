"""Users, logins and email codes."""
