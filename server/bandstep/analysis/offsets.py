"""Python indexes a string by code point; the app's JavaScript indexes it by UTF-16 code unit."""


def count_utf16_units(text: str) -> int:
    """Return the length that JavaScript reports for text."""
    return len(text.encode("utf-16-le")) // 2


def convert_to_utf16_offset(text: str, index: int) -> int:
    """Return the UTF-16 offset of the code point at index in text."""
    return count_utf16_units(text[:index])
