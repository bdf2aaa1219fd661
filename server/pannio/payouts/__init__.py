"""A workshop's released, held and disputed amounts."""
