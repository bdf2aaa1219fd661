"""Fake providers. Their state is in the `dev` schema, which API and worker share."""
