"""Demo data for development, and libraries for the end-to-end tests."""
