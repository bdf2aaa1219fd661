"""Position pings of a mechanic who is on the way."""
