"""Jobs, their recipients and the transition table."""
