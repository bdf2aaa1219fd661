"""Job detail and job lists, as each role may see them."""
