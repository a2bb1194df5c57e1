"""Reads a YAML file as a document, and names the locations of its validation errors."""

from collections.abc import Hashable, Iterator
from contextlib import suppress
from dataclasses import asdict
from pathlib import Path
from typing import Any

import yaml
from marshmallow import ValidationError
from marshmallow.exceptions import SCHEMA

from bandstep.content.audio.metadata import read_audio_metadata
from bandstep.content.bank import get_audio_path
from bandstep.content.parsing.fields import IdField
from bandstep.content.parsing.groups import Document
from bandstep.content.parsing.scripts import ScriptFileSchema

_SCRIPT_SCHEMA = ScriptFileSchema()


class _TextLoader(yaml.CBaseLoader):
    """Reads every scalar as text. A repeated key is an error, where PyYAML keeps its last value."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, Any]:
        mapping = super().construct_mapping(node, deep)
        seen_keys = set()
        for key_node, _value_node in node.value:
            if key_node.value in seen_keys:
                problem = f"the key {key_node.value!r} is repeated"
                raise yaml.MarkedYAMLError(problem=problem, problem_mark=key_node.start_mark)
            seen_keys.add(key_node.value)
        return mapping


def read_document(content_directory: Path, path: str) -> Document:
    """Return a file's mapping with its scripts' current audio added, or raise ValidationError."""
    document = _read_yaml(content_directory / path)
    if not isinstance(document, dict):
        raise ValidationError("The file must hold a mapping.")
    for group in document.get("groups", [document]):
        if isinstance(group, dict):
            _attach_audio(content_directory, group)
    return document


def iterate_errors(messages: Any, value: Any, location: str = "") -> Iterator[tuple[str, str]]:
    """Yield (location, cause) for marshmallow's messages about value.

    A list element is named by its id, or else by its position from 1: `items[q3].options[2]`.
    """
    if not isinstance(messages, dict):
        yield from ((location.removeprefix("."), message) for message in messages)
        return
    for key, nested_messages in messages.items():
        if isinstance(key, int) and isinstance(value, list):
            child = value[key]
            label = child.get("id", key + 1) if isinstance(child, dict) else key + 1
            segment = f"[{label}]"
        else:
            child = value.get(key) if isinstance(value, dict) else None
            segment = "" if key == SCHEMA else f".{key}"
        yield from iterate_errors(nested_messages, child, location + segment)


def _read_yaml(path: Path) -> object:
    try:
        return yaml.load(path.read_bytes(), _TextLoader)
    except OSError as error:
        raise ValidationError(f"{error.strerror}.") from error
    except yaml.MarkedYAMLError as error:
        location = f"line {error.problem_mark.line + 1}" if error.problem_mark else SCHEMA
        raise ValidationError({location: [f"Invalid YAML: {error.problem}."]}) from error
    except yaml.reader.ReaderError as error:
        raise ValidationError(f"Not UTF-8 text at byte {error.position}.") from error


def _attach_audio(content_directory: Path, group: Document) -> None:
    if "audio" in group:
        raise ValidationError({"audio": ["Unknown field. Use `flask content import-audio`."]})
    if "script" not in group:
        return
    # Parsing the whole group reports an invalid id or script.
    with suppress(ValidationError):
        group_id = str(IdField().deserialize(group.get("id")))
        script = _SCRIPT_SCHEMA.load(group["script"])
        audio = read_audio_metadata(get_audio_path(content_directory, group_id))
        if audio and audio.script_hash == script.hash and len(audio.clips) == len(script.lines):
            group["audio"] = asdict(audio)
