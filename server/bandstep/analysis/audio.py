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
NOISE_PERCENTILE = 5

_WINDOW = np.hanning(640).astype(np.float32)
_FFT_LENGTH = 1024
_FREQUENCIES = np.fft.rfftfreq(_FFT_LENGTH, 1 / SAMPLE_RATE)
_SPEECH_BAND_HZ = (100, 5000)
_VOWEL_BAND_HZ = (300, 2800)
_HARMONIC_BAND_HZ = (100, 2000)
# The lags, in samples, of a pitch from 400 Hz down to 70 Hz.
_PITCH_LAGS = slice(SAMPLE_RATE // 400, SAMPLE_RATE // 70)
_SMOOTHING_KERNEL = np.array([0.25, 0.5, 0.25])
_NOISE_SPECTRUM_KERNEL = np.ones(9, np.float32)
_MAX_WHITENING_GAIN = 100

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
        speech_level_db=_measure_level(_whiten_noise(_filter_band(power, _SPEECH_BAND_HZ))),
        vowel_level_db=_measure_level(_filter_band(power, _VOWEL_BAND_HZ)),
        periodicity=_measure_periodicity(_filter_band(power, _HARMONIC_BAND_HZ)),
    )


def _filter_band(power: FloatArray, band_hz: tuple[int, int]) -> FloatArray:
    low_hz, high_hz = band_hz
    return np.where((low_hz <= _FREQUENCIES) & (high_hz >= _FREQUENCIES), power, 0)


def _whiten_noise(power: FloatArray) -> FloatArray:
    """Weight the frequencies so that the quietest frames have a flat spectrum.

    The level of white noise barely fluctuates, so weak speech stands out even from rumble or hum.
    """
    level_db = _measure_level(power)
    is_audible = level_db > SILENCE_LEVEL_DB
    if not is_audible.any():
        return power
    is_noise = is_audible & (level_db <= np.percentile(level_db[is_audible], NOISE_PERCENTILE))
    noise_power = np.convolve(power[is_noise].mean(axis=0), _NOISE_SPECTRUM_KERNEL, mode="same")
    weights = noise_power.mean() / np.maximum(noise_power, noise_power.mean() / _MAX_WHITENING_GAIN)
    whitened_power: FloatArray = power * weights
    return whitened_power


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
