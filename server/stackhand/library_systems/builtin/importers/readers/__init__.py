"""One reader per file format. Each streams a file as `SourceRow`s and uses no database."""
