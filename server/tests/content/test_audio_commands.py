import shutil
import wave

import av
import numpy as np
import pytest

from bandstep.content.format.items import AudioClip
from tests.content.banks import SCRIPT, build_listening_drill

EDITED_SCRIPT = SCRIPT | {"lines": [{"speaker": "Clerk", "text": "Where?"}, SCRIPT["lines"][1]]}


def require_programs(*programs):
    is_missing = not all(map(shutil.which, programs))
    return pytest.mark.skipif(is_missing, reason=f"Needs {' and '.join(programs)}.")


def measure_peak(audio_path, start_seconds, end_seconds):
    with av.open(str(audio_path)) as container:
        samples = np.concatenate([frame.to_ndarray()[0] for frame in container.decode(audio=0)])
    return np.abs(samples[int(start_seconds * 24_000) : int(end_seconds * 24_000)]).max()


@pytest.fixture(autouse=True)
def listening_drill(files):
    files.write_drill(build_listening_drill())


@pytest.fixture
def recording_path(tmp_path):
    """A stereo WAV file of 5 seconds."""
    path = tmp_path / "take 1.wav"
    with wave.open(str(path), "wb") as recording:
        recording.setparams((2, 2, 8000, 0, "NONE", ""))
        recording.writeframes((8000 * np.sin(np.arange(80_000) / 8)).astype("<i2").tobytes())
    return path


@require_programs("flite", "text2wave", "ffmpeg")
@pytest.mark.parametrize("voice", ["rms", "slt"])
def test_rendered_clips_hold_speech_with_silence_between_them(files, run_command, voice):
    script = SCRIPT | {"speakers": {"Clerk": voice, "Caller": "awb"}}
    files.write_drill(build_listening_drill(script=script))

    run_command("render-audio")

    audio_path = files.directory / "audio/bees.m4a"
    first_clip, second_clip = files.read_drill().group.audio.clips
    assert measure_peak(audio_path, first_clip.start_seconds, first_clip.end_seconds) > 0.1
    assert measure_peak(audio_path, first_clip.end_seconds, second_clip.start_seconds) < 0.02
    assert measure_peak(audio_path, second_clip.start_seconds, second_clip.end_seconds) > 0.1


@require_programs("flite", "ffmpeg")
def test_only_changed_scripts_are_rendered(files, run_command):
    files.write_audio("bees")
    files.write_audio("edited")
    files.write_drill(build_listening_drill(id="edited", script=EDITED_SCRIPT))

    assert (
        run_command("render-audio").output == "Rendered audio/edited.m4a.\nScripts rendered: 1.\n"
    )


def test_missing_speech_engine_is_named(run_command, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    result = run_command("render-audio")

    assert result.output == "Error: flite is not installed. See docs/content.md.\n"


@require_programs("ffmpeg")
def test_imported_recording_times_the_evidence(files, run_command, recording_path):
    run_command("import-audio", "bees", recording_path, "0.5", "0:03.2")

    group = files.read_drill().group
    assert group.transcript[0].clip == AudioClip(0.5, 3.2)
    assert group.items[0].evidence.clip == AudioClip(3.2, pytest.approx(5, abs=0.1))


@require_programs("ffmpeg")
def test_render_never_replaces_a_human_recording(files, run_command, recording_path):
    run_command("import-audio", "bees", recording_path, "0", "3")
    imported_data = (files.directory / "audio/bees.m4a").read_bytes()
    files.write_drill(build_listening_drill(script=EDITED_SCRIPT))

    result = run_command("render-audio")

    assert "audio/bees.m4a was not written by render-audio." in result.output
    assert (files.directory / "audio/bees.m4a").read_bytes() == imported_data


@require_programs("ffmpeg")
@pytest.mark.parametrize(
    ("start_times", "expected"),
    [
        (["0"], "The script has 2 lines, but 1 start times were given."),
        (["3", "1"], "Start times must increase"),
        (["0", "1:02"], "Start times must increase and stay under the recording's 5."),
        (["0", "soon"], "The start time 'soon' is not in the form 4.5 or 1:04.5."),
    ],
)
def test_invalid_start_times_keep_the_current_audio(
    files, run_command, recording_path, start_times, expected
):
    files.write_audio("bees", data=b"current")

    result = run_command("import-audio", "bees", recording_path, *start_times)

    assert expected in result.output
    assert (files.directory / "audio/bees.m4a").read_bytes() == b"current"


@require_programs("ffmpeg")
def test_undecodable_recording_is_refused(run_command, recording_path):
    recording_path.write_text("not audio")

    assert (
        "Error: ffmpeg failed" in run_command("import-audio", "bees", recording_path, 0, 1).output
    )


def test_import_needs_a_group_with_a_script(run_command, recording_path):
    result = run_command("import-audio", "wasps", recording_path, 0, 1)

    assert result.output == "Error: No group with a script has the id 'wasps'.\n"
