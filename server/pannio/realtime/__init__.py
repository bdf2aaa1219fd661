"""The WebSocket endpoint that forwards events to users."""
