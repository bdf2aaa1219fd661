"""Look-up of German postcodes."""
