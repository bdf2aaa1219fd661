"""Applications, verdicts, suspension and the decision log."""
