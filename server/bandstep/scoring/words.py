"""Word counting for essays. The app's live counter follows the same rule."""

import re

_WORD_SEPARATOR_PATTERN = re.compile(r"[\s—…]+")


def count_words(text: str) -> int:
    """Return the number of tokens in text that contain a letter or a digit.

    White space, em dashes and ellipses separate tokens; hyphens and apostrophes do not.
    """
    tokens = _WORD_SEPARATOR_PATTERN.split(text)
    return sum(any(character.isalnum() for character in token) for token in tokens)
