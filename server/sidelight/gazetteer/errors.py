"""The gazetteer's exceptions."""


class GazetteerImportError(Exception):
    """An import was abandoned, and the stored gazetteer is unchanged. The message is one line."""
