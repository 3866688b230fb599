from stackhand.errors import InvalidRequestError


class ImportFileError(InvalidRequestError):
    """The file is unusable. The import stops and changes nothing."""


class InvalidRowError(ValueError):
    """One row is unusable. The import skips it and reports this error's message."""
