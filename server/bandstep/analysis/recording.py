"""Measures speaking time, pace and pauses from a recording's signal, without recognizing words."""

from itertools import pairwise
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from bandstep.analysis.audio import (
    FRAMES_PER_SECOND,
    SAMPLE_RATE,
    decode_audio,
    extract_frame_features,
)
from bandstep.analysis.results import RecordingAnalysis, SegmentKind, SpeechMetrics, TimelineSegment
from bandstep.analysis.speech_detection import (
    detect_sound,
    detect_syllable_nuclei,
    is_recording_noisy,
)

MIN_PAUSE_SECONDS = 0.25
MIN_SYLLABLE_COUNT = 3


def analyze_recording(path: Path) -> RecordingAnalysis:
    """Return observations on the recording at path.

    Raises:
        av.FFmpegError: The file is missing or cannot be decoded.
    """
    samples = decode_audio(path)
    duration_seconds = round(len(samples) / SAMPLE_RATE, 2)
    features = extract_frame_features(samples)
    is_nucleus = detect_syllable_nuclei(features)
    syllable_count = int(is_nucleus.sum())
    if syllable_count < MIN_SYLLABLE_COUNT:
        return RecordingAnalysis(duration_seconds, speech=None, segments=[])

    is_active = is_nucleus | detect_sound(features)
    # A range without a nucleus is a breath or a click, which belongs to the pause around it.
    speech_ranges = [
        (start, end) for start, end in _find_active_ranges(is_active) if is_nucleus[start:end].any()
    ]
    segments = _build_timeline(speech_ranges, duration_seconds)
    speech = _measure_speech(segments, syllable_count, is_recording_noisy(features, is_nucleus))
    return RecordingAnalysis(duration_seconds, speech, segments)


def _find_active_ranges(is_active: NDArray[np.bool_]) -> list[tuple[int, int]]:
    """Return the frame ranges, end exclusive, that gaps of at least MIN_PAUSE_SECONDS separate."""
    indexes = np.flatnonzero(is_active)
    is_pause = np.diff(indexes) > MIN_PAUSE_SECONDS * FRAMES_PER_SECOND
    runs = np.split(indexes, np.flatnonzero(is_pause) + 1)
    return [(int(run[0]), int(run[-1]) + 1) for run in runs]


def _build_timeline(
    speech_ranges: list[tuple[int, int]], duration_seconds: float
) -> list[TimelineSegment]:
    boundaries = [
        min(frame_index / FRAMES_PER_SECOND, duration_seconds)
        for speech_range in speech_ranges
        for frame_index in speech_range
    ]
    return [
        TimelineSegment(SegmentKind.PAUSE if index % 2 else SegmentKind.SPEECH, start, end)
        for index, (start, end) in enumerate(pairwise(boundaries))
    ]


def _measure_speech(
    segments: list[TimelineSegment], syllable_count: int, is_noisy: bool
) -> SpeechMetrics:
    answer_seconds = segments[-1].end_seconds - segments[0].start_seconds
    pause_durations = [
        segment.duration_seconds for segment in segments if segment.kind is SegmentKind.PAUSE
    ]
    return SpeechMetrics(
        speaking_seconds=round(answer_seconds - sum(pause_durations), 2),
        syllables_per_minute=round(60 * syllable_count / answer_seconds),
        pause_ratio=round(sum(pause_durations) / answer_seconds, 2),
        pause_count=len(pause_durations),
        longest_pause_seconds=max(pause_durations, default=0.0),
        is_noisy=is_noisy,
    )
