"""Decodes a recording and measures its level and periodicity, frame by frame."""

from dataclasses import dataclass
from itertools import chain
from pathlib import Path

import av
import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
FRAMES_PER_SECOND = 100
SILENCE_LEVEL_DB = -100.0

_WINDOW = np.hanning(640).astype(np.float32)
_FFT_LENGTH = 1024
_FREQUENCIES = np.fft.rfftfreq(_FFT_LENGTH, 1 / SAMPLE_RATE)
_SPEECH_BAND_HZ = (300, 7000)
_VOWEL_BAND_HZ = (300, 2800)
_HARMONIC_BAND_HZ = (100, 2000)
# The lags, in samples, of a pitch from 400 Hz down to 70 Hz.
_PITCH_LAGS = slice(SAMPLE_RATE // 400, SAMPLE_RATE // 70)
_SMOOTHING_KERNEL = np.array([0.25, 0.5, 0.25])

FloatArray = NDArray[np.floating]


@dataclass(frozen=True)
class FrameFeatures:
    """One value per frame. periodicity is near 1 for a vowel and near 0 for white noise."""

    speech_level_db: FloatArray
    vowel_level_db: FloatArray
    periodicity: FloatArray


def decode_audio(path: Path) -> FloatArray:
    """Return the first audio stream of the file at path as mono samples at SAMPLE_RATE."""
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    with av.open(str(path)) as container:
        # A final None flushes the resampler.
        chunks = [
            resampled_frame.to_ndarray()[0]
            for frame in chain(container.decode(audio=0), [None])
            for resampled_frame in resampler.resample(frame)
        ]
    return np.concatenate([np.empty(0, np.float32), *chunks])


def extract_frame_features(samples: FloatArray) -> FrameFeatures:
    padded_samples = np.pad(samples, len(_WINDOW) // 2)
    frames = sliding_window_view(padded_samples, len(_WINDOW))[:: SAMPLE_RATE // FRAMES_PER_SECOND]
    power = np.abs(np.fft.rfft(frames * (_WINDOW / _WINDOW.sum()), _FFT_LENGTH)) ** 2
    return FrameFeatures(
        speech_level_db=_measure_level(_filter_band(power, _SPEECH_BAND_HZ)),
        vowel_level_db=_measure_level(_filter_band(power, _VOWEL_BAND_HZ)),
        periodicity=_measure_periodicity(_filter_band(power, _HARMONIC_BAND_HZ)),
    )


def _filter_band(power: FloatArray, band_hz: tuple[int, int]) -> FloatArray:
    low_hz, high_hz = band_hz
    return np.where((low_hz <= _FREQUENCIES) & (high_hz >= _FREQUENCIES), power, 0)


def _measure_level(power: FloatArray) -> FloatArray:
    frame_power = np.pad(power.sum(axis=1), len(_SMOOTHING_KERNEL) // 2, mode="edge")
    smoothed_power = np.convolve(frame_power, _SMOOTHING_KERNEL, mode="valid")
    level_db: FloatArray = 10 * np.log10(np.maximum(smoothed_power, 10 ** (SILENCE_LEVEL_DB / 10)))
    return level_db


def _measure_periodicity(power: FloatArray) -> FloatArray:
    """Return each frame's highest normalized autocorrelation at _PITCH_LAGS."""
    autocorrelation = np.fft.irfft(power)
    energy = np.maximum(autocorrelation[:, 0], np.finfo(np.float32).tiny)
    periodicity: FloatArray = autocorrelation[:, _PITCH_LAGS].max(axis=1) / energy
    return periodicity
