"""Workshops, their members and certificates, and the visibility predicate."""
