"""The `flask content` commands."""

import os
import re
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import click
from flask.cli import AppGroup

from bandstep.content.audio.importing import import_recording
from bandstep.content.audio.rendering import render_script
from bandstep.content.bank import CONTENT_DIRECTORY, get_audio_path
from bandstep.content.checks.runner import find_problems
from bandstep.content.errors import AudioError, InvalidContentError
from bandstep.content.format.scripts import Script
from bandstep.content.loader import load_content
from bandstep.content.reader import read_question_bank
from bandstep.content.summary import format_summary
from bandstep.extensions import db

TIME_PATTERN = re.compile(r"(?:(?P<minutes>\d+):)?(?P<seconds>\d+(?:\.\d+)?)")

cli = AppGroup("content", help="Check, load and record the question bank.")

directory_option = click.option(
    "--directory",
    type=click.Path(exists=True, file_okay=False, path_type=Path),
    default=CONTENT_DIRECTORY,
    help="The directory of the whole bank. Defaults to server/content.",
)


@cli.command("check")
@directory_option
def check_bank(directory: Path) -> None:
    """Print the bank's counts and problems. Needs no database."""
    bank = read_question_bank(directory)
    click.echo(format_summary(bank))
    if problems := find_problems(bank):
        raise InvalidContentError(problems)
    click.echo("No problems found.")


@cli.command("load")
@directory_option
def load_bank(directory: Path) -> None:
    """Check the bank, then make it the one that students get."""
    new_version_count = load_content(directory, find_problems)
    db.session.commit()
    click.echo(f"Loaded. New or changed drills and forms: {new_version_count}.")


@cli.command("render-audio")
@directory_option
def render_audio(directory: Path) -> None:
    """Render each new or changed script with synthetic voices."""
    scripts = {
        group.id: group.script
        for _path, group in read_question_bank(directory).iterate_groups()
        if group.script and not group.audio
    }
    with ThreadPoolExecutor(os.cpu_count()) as executor:
        futures = [
            executor.submit(_render_group, directory, group_id, script)
            for group_id, script in scripts.items()
        ]
    # One failure does not stop the other scripts. It is raised once they are done.
    for future in futures:
        future.result()
    click.echo(f"Scripts rendered: {len(scripts)}.")


@cli.command("import-audio")
@directory_option
@click.argument("group_id")
@click.argument("recording", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.argument("start_times", nargs=-1, required=True)
def import_audio(
    directory: Path, group_id: str, recording: Path, start_times: tuple[str, ...]
) -> None:
    """Use RECORDING as a group's audio. Give each line's start, such as 4.5 or 1:04.5."""
    scripts = {
        group.id: group.script for _, group in read_question_bank(directory).iterate_groups()
    }
    script = scripts.get(group_id)
    if script is None:
        raise AudioError(f"No group with a script has the id {group_id!r}.")
    start_seconds = [_parse_time(start_time) for start_time in start_times]
    import_recording(script, recording, start_seconds, get_audio_path(directory, group_id))
    click.echo(f"Imported {recording} as audio/{group_id}.m4a.")


def _render_group(directory: Path, group_id: str, script: Script) -> None:
    render_script(script, get_audio_path(directory, group_id))
    click.echo(f"Rendered audio/{group_id}.m4a.")


def _parse_time(text: str) -> float:
    match = TIME_PATTERN.fullmatch(text)
    if match is None:
        raise AudioError(f"The start time {text!r} is not in the form 4.5 or 1:04.5.")
    return int(match["minutes"] or 0) * 60 + float(match["seconds"])
