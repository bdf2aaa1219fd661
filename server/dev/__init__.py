"""Development entry: fakes, test logins and sample data. No release contains it."""
