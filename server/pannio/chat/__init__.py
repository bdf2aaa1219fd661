"""Messages between a driver and one workshop about one job."""
