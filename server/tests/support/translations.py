"""Compares a package's translations with the messages in its source."""

import re
from gettext import GNUTranslations

from babel.messages.extract import DEFAULT_KEYWORDS, DEFAULT_MAPPING, extract_from_dir
from babel.messages.pofile import read_po

from bandstep.schools.models import Language

TRANSLATED_LANGUAGES = [language for language in Language if language is not Language.ENGLISH]

_KEYWORDS = DEFAULT_KEYWORDS | {"lazy_gettext": None, "lazy_ngettext": (1, 2)}
_PLACEHOLDER_PATTERN = re.compile(r"%\(\w+\)")


def find_catalogue_problems(package_directory, language, method_map=DEFAULT_MAPPING):
    """Return a line for each missing, unused, malformed or uncompiled translation.

    method_map is Babel's list of (file pattern, extractor). The default reads Python files.
    """
    po_path = package_directory / "translations" / language / "LC_MESSAGES" / "messages.po"
    with po_path.open("rb") as po_file:
        messages = {message.id: message for message in read_po(po_file) if message.id}
    with po_path.with_suffix(".mo").open("rb") as mo_file:
        compiled_translations = GNUTranslations(mo_file)
    extracted = extract_from_dir(package_directory, method_map, keywords=_KEYWORDS)
    source_ids = {message_id for _file, _line, message_id, _comments, _context in extracted}
    return [
        *(f"missing: {message_id}" for message_id in source_ids - messages.keys()),
        *(f"unused: {message_id}" for message_id in messages.keys() - source_ids),
        *(
            f"{problem}: {message.id}"
            for message in messages.values()
            if (problem := _find_message_problem(message, compiled_translations))
        ),
    ]


def _find_message_problem(message, compiled_translations):
    if message.pluralizable:
        source, texts = message.id[-1], message.string
        compiled_texts = {compiled_translations.ngettext(*message.id, count) for count in (1, 2)}
    else:
        source, texts = message.id, [message.string]
        compiled_texts = {compiled_translations.gettext(message.id)}
    if message.fuzzy or not all(texts):
        return "untranslated"
    if set(_PLACEHOLDER_PATTERN.findall(source)) != set(_PLACEHOLDER_PATTERN.findall(texts[-1])):
        return "different placeholders"
    return None if compiled_texts == set(texts) else "not compiled"
