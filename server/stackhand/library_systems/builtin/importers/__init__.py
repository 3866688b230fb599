"""Imports of items and patrons from the export files of other library systems."""
