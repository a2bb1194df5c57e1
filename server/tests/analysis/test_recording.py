import av
import numpy as np
import pytest

from bandstep.analysis.recording import analyze_recording
from bandstep.analysis.schemas import RecordingAnalysisSchema

SAMPLE_RATE = 44_100


def generate_times(seconds):
    return np.arange(round(seconds * SAMPLE_RATE)) / SAMPLE_RATE


def generate_silence(seconds):
    return np.zeros_like(generate_times(seconds))


def generate_tone(seconds, pitch_hz=120):
    phases = 2 * np.pi * pitch_hz * generate_times(seconds)
    return 0.2 * sum(np.sin(harmonic * phases) / harmonic for harmonic in range(1, 16))


def generate_syllables(count, syllable_seconds=0.25, pitch_hz=120):
    seconds = count * syllable_seconds
    envelope = np.abs(np.sin(np.pi * generate_times(seconds) / syllable_seconds))
    return generate_tone(seconds, pitch_hz) * envelope


def generate_noise(seconds, spectral_exponent=0):
    """spectral_exponent is 0 for white noise, 1 for pink and 2 for brown."""
    white_noise = np.random.default_rng(0).normal(size=round(seconds * SAMPLE_RATE))
    frequencies = np.maximum(np.fft.rfftfreq(len(white_noise), 1 / SAMPLE_RATE), 20)
    noise = np.fft.irfft(np.fft.rfft(white_noise) / frequencies ** (spectral_exponent / 2))
    return 0.1 * noise / noise.std()


def generate_answer():
    """Eight seconds: 16 syllables from 1 s to 7 s, with pauses of 0.5 s and 1.5 s."""
    return np.concatenate(
        [
            generate_silence(1),
            generate_syllables(8),
            generate_silence(0.5),
            generate_syllables(4),
            generate_silence(1.5),
            generate_syllables(4),
            generate_silence(1),
        ]
    )


@pytest.fixture
def analyze_samples(tmp_path):
    def encode_and_analyze(*chunks, filename="answer.m4a", codec="aac", layout="mono"):
        samples = np.concatenate(chunks).astype(np.float32)
        frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="flt", layout="mono")
        frame.sample_rate = SAMPLE_RATE
        with av.open(str(tmp_path / filename), "w") as container:
            stream = container.add_stream(codec, rate=48_000, layout=layout)
            container.mux(stream.encode(frame))
            container.mux(stream.encode(None))
        return analyze_recording(tmp_path / filename)

    return encode_and_analyze


def test_analysis_is_dumped_with_metrics_and_timeline(analyze_samples):
    analysis = analyze_samples(generate_answer())

    assert RecordingAnalysisSchema().dump(analysis) == {
        "durationSeconds": pytest.approx(8, abs=0.1),
        "speech": {
            "speakingSeconds": pytest.approx(4, abs=0.1),
            "syllablesPerMinute": pytest.approx(160, abs=2),
            "pauseRatio": pytest.approx(0.33, abs=0.02),
            "pauseCount": 2,
            "longestPauseSeconds": pytest.approx(1.5, abs=0.05),
            "isNoisy": False,
        },
        "segments": [
            {
                "kind": kind,
                "startSeconds": pytest.approx(start, abs=0.05),
                "endSeconds": pytest.approx(end, abs=0.05),
            }
            for kind, start, end in [
                ("speech", 1, 3),
                ("pause", 3, 3.5),
                ("speech", 3.5, 4.5),
                ("pause", 4.5, 6),
                ("speech", 6, 7),
            ]
        ],
    }


@pytest.mark.parametrize("pitch_hz", [90, 240])
@pytest.mark.parametrize(("syllable_seconds", "expected"), [(0.5, 120), (0.25, 240), (0.2, 300)])
def test_pace_is_the_syllable_rate(analyze_samples, syllable_seconds, pitch_hz, expected):
    analysis = analyze_samples(generate_syllables(12, syllable_seconds, pitch_hz))

    assert analysis.speech.syllables_per_minute == pytest.approx(expected, rel=0.02)


def test_gap_under_a_quarter_second_is_not_a_pause(analyze_samples):
    analysis = analyze_samples(generate_syllables(4), generate_silence(0.15), generate_syllables(4))

    assert (analysis.speech.pause_count, analysis.speech.longest_pause_seconds) == (0, 0)


def test_noise_burst_does_not_split_a_pause(analyze_samples):
    pause = np.concatenate([generate_silence(1), generate_noise(0.1), generate_silence(1)])

    analysis = analyze_samples(generate_syllables(4), pause, generate_syllables(4))

    assert analysis.speech.pause_count == 1


def test_low_volume_does_not_change_the_pace(analyze_samples):
    analysis = analyze_samples(0.02 * generate_answer())

    assert analysis.speech.syllables_per_minute == pytest.approx(160, abs=4)


@pytest.mark.parametrize("spectral_exponent", [0, 1, 2])
def test_pauses_are_found_in_background_noise(analyze_samples, spectral_exponent):
    analysis = analyze_samples(generate_answer() + 0.1 * generate_noise(8, spectral_exponent))

    assert analysis.speech.pause_ratio == pytest.approx(0.33, abs=0.03)


@pytest.mark.parametrize(("noise_gain", "expected"), [(0.1, False), (0.5, True)])
def test_only_loud_background_noise_is_reported(analyze_samples, noise_gain, expected):
    analysis = analyze_samples(
        generate_answer() + noise_gain * generate_noise(8, spectral_exponent=1)
    )

    assert analysis.speech.is_noisy is expected


def test_stereo_webm_is_analyzed(analyze_samples):
    analysis = analyze_samples(
        generate_answer(), filename="answer.webm", codec="libopus", layout="stereo"
    )

    assert analysis.speech.syllables_per_minute == pytest.approx(160, abs=2)


def test_silence_is_dumped_as_no_speech(analyze_samples):
    assert RecordingAnalysisSchema().dump(analyze_samples(generate_silence(3))) == {
        "durationSeconds": pytest.approx(3, abs=0.1),
        "speech": None,
        "segments": [],
    }


@pytest.mark.parametrize("spectral_exponent", [0, 1, 2])
def test_steady_noise_is_no_speech(analyze_samples, spectral_exponent):
    assert analyze_samples(generate_noise(10, spectral_exponent)).speech is None


@pytest.mark.parametrize("initial_gain", [0, 0.1])
def test_steady_noise_that_starts_late_is_no_speech(analyze_samples, initial_gain):
    noise = generate_noise(5, spectral_exponent=2)

    assert analyze_samples(initial_gain * noise, noise).speech is None


def test_mains_hum_is_no_speech(analyze_samples):
    assert analyze_samples(generate_tone(5, pitch_hz=50)).speech is None


def test_recording_shorter_than_an_analysis_window_is_no_speech(analyze_samples):
    assert analyze_samples(generate_tone(0.01)).speech is None


def test_undecodable_file_raises_ffmpeg_error(tmp_path):
    path = tmp_path / "answer.m4a"
    path.write_bytes(b"not audio")

    with pytest.raises(av.FFmpegError):
        analyze_recording(path)
