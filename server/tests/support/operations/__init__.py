"""One valid request for every operation of the API, for the tests that try them all."""
