"""Marks the frames of a recording that hold sound, and those that are a syllable nucleus."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from bandstep.analysis.audio import (
    FRAMES_PER_SECOND,
    NOISE_PERCENTILE,
    SILENCE_LEVEL_DB,
    FloatArray,
    FrameFeatures,
)

_PEAK_PERCENTILE = 95
_SPEECH_RANGE_DB = 30.0
_MIN_SOUND_ABOVE_NOISE_DB = 2.0
_MIN_SIGNAL_TO_NOISE_DB = 15.0
_MIN_NUCLEUS_ABOVE_NOISE_DB = 7.0
_MIN_PROMINENCE_DB = 1.5
_MIN_PERIODICITY = 0.3
_MAX_NUCLEUS_BELOW_NEIGHBOR_DB = 10.0
_NEIGHBOR_WINDOW_SECONDS = 0.15
_MODULATION_WINDOW_SECONDS = 1.0


def detect_sound(features: FrameFeatures) -> NDArray[np.bool_]:
    return _detect_activity(features.speech_level_db, _MIN_SOUND_ABOVE_NOISE_DB)


def detect_syllable_nuclei(features: FrameFeatures) -> NDArray[np.bool_]:
    """Mark the voiced peaks of the vowel level."""
    level_db = features.vowel_level_db
    return (
        _detect_peaks(level_db)
        & _detect_activity(level_db, _MIN_NUCLEUS_ABOVE_NOISE_DB)
        & _detect_modulation(level_db)
        & ~_detect_consonants(level_db)
        & (features.periodicity >= _MIN_PERIODICITY)
    )


def is_recording_noisy(features: FrameFeatures, is_nucleus: NDArray[np.bool_]) -> bool:
    """Return whether the syllables are so near the noise floor that many go undetected."""
    noise_db, _ = _measure_level_range(features.vowel_level_db)
    syllable_db = float(np.median(features.vowel_level_db[is_nucleus]))
    return syllable_db - noise_db < _MIN_SIGNAL_TO_NOISE_DB


def _detect_modulation(level_db: FloatArray) -> NDArray[np.bool_]:
    """Mark the frames with a much lower level on both sides, which steady noise never has."""
    before, after = _get_adjacent_windows(level_db, _MODULATION_WINDOW_SECONDS)
    floor_db: FloatArray = np.maximum(before.min(axis=1), after.min(axis=1))
    return level_db > floor_db + _MIN_NUCLEUS_ABOVE_NOISE_DB


def _detect_consonants(level_db: FloatArray) -> NDArray[np.bool_]:
    """Mark the frames that are much weaker than a neighbor in the same syllable."""
    before, after = _get_adjacent_windows(level_db, _NEIGHBOR_WINDOW_SECONDS)
    peak_db: FloatArray = np.maximum(before.max(axis=1), after.max(axis=1))
    return level_db <= peak_db - _MAX_NUCLEUS_BELOW_NEIGHBOR_DB


def _get_adjacent_windows(level_db: FloatArray, seconds: float) -> tuple[FloatArray, FloatArray]:
    """Return the levels before each frame and the levels after it, one row per frame."""
    frame_count = round(seconds * FRAMES_PER_SECOND)
    windows = sliding_window_view(np.pad(level_db, frame_count, mode="edge"), frame_count + 1)
    return windows[:-frame_count], windows[frame_count:]


def _detect_activity(level_db: FloatArray, noise_margin_db: float) -> NDArray[np.bool_]:
    """Mark the frames that exceed the noise floor and are within speech range of the peak."""
    noise_db, peak_db = _measure_level_range(level_db)
    return level_db > max(noise_db + noise_margin_db, peak_db - _SPEECH_RANGE_DB)


def _measure_level_range(level_db: FloatArray) -> tuple[float, float]:
    """Return the noise floor and the peak level."""
    # Digital silence, as at the start of a recording, says nothing about the room's noise.
    audible_level_db = level_db[level_db > SILENCE_LEVEL_DB]
    if audible_level_db.size == 0:
        return SILENCE_LEVEL_DB, SILENCE_LEVEL_DB
    noise_db, peak_db = np.percentile(audible_level_db, [NOISE_PERCENTILE, _PEAK_PERCENTILE])
    return float(noise_db), float(peak_db)


def _detect_peaks(level_db: FloatArray) -> NDArray[np.bool_]:
    """Mark each maximum that has a dip of _MIN_PROMINENCE_DB on both sides."""
    is_peak = np.zeros(len(level_db), np.bool_)
    is_rising = False
    extremum_index = 0
    for index, level in enumerate(level_db):
        change_db = level - level_db[extremum_index]
        reversal_db = -change_db if is_rising else change_db
        if reversal_db < 0:
            extremum_index = index
        elif reversal_db >= _MIN_PROMINENCE_DB:
            is_peak[extremum_index] = is_rising
            is_rising = not is_rising
            extremum_index = index
    return is_peak
