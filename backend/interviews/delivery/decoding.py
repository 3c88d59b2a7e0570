"""Decoding of an uploaded recording to mono samples."""

import io
from dataclasses import dataclass

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from interviews.delivery.errors import AudioError, AudioErrorCode
from interviews.delivery.mp4 import count_declared_packets

SAMPLE_RATE = 8_000
MAX_ANSWER_SECONDS = 180
# The recorder stops slightly after its timer, and the encoder pads the last frame.
DURATION_TOLERANCE_SECONDS = 3

# With the duration limit, these bound the decoded size and the decoding time.
MAX_SOURCE_SAMPLE_RATE = 48_000
MAX_CHANNEL_COUNT = 2
MAX_PACKET_COUNT = 20_000
# Hours of audio, so that a valid but overlong file gets the error about its duration.
MAX_DECLARED_PACKET_COUNT = 500_000

# Also the allowlist of FFmpeg demuxers: playlist formats would open other files and URLs.
EXTENSIONS_BY_DEMUXER = {"mov": "m4a", "mp3": "mp3", "wav": "wav"}

Samples = NDArray[np.float32]


@dataclass(frozen=True)
class DecodedAudio:
    samples: Samples  # Mono, at SAMPLE_RATE, within [-1, 1].
    extension: str

    @property
    def duration_seconds(self) -> float:
        return len(self.samples) / SAMPLE_RATE


def decode_audio(content: bytes) -> DecodedAudio:
    """Decode the first audio stream of content, or raise AudioError."""
    if count_declared_packets(content) > MAX_DECLARED_PACKET_COUNT:
        message = f"the header exceeds MAX_DECLARED_PACKET_COUNT={MAX_DECLARED_PACKET_COUNT}"
        raise AudioError(AudioErrorCode.INVALID_AUDIO, message)
    options = {"format_whitelist": ",".join(EXTENSIONS_BY_DEMUXER)}
    try:
        with av.open(io.BytesIO(content), "r", container_options=options) as container:
            demuxer_name = container.format.name.split(",")[0]
            samples = _resample_to_mono(_read_stream(container))
    except (av.FFmpegError, ValueError) as error:
        raise AudioError(AudioErrorCode.INVALID_AUDIO, f"audio is undecodable: {error}") from error
    return DecodedAudio(samples, EXTENSIONS_BY_DEMUXER[demuxer_name])


def _read_stream(container: InputContainer) -> av.AudioFrame:
    """Return the stream as one frame. The limits apply to decoded data, since headers can lie."""
    if not container.streams.audio:
        raise ValueError("the container has no audio stream")
    buffer = av.AudioFifo()
    for packet_index, packet in enumerate(container.demux(container.streams.audio[0])):
        if packet_index > MAX_PACKET_COUNT:
            raise ValueError(f"the stream exceeds MAX_PACKET_COUNT={MAX_PACKET_COUNT}")
        for frame in container.streams.audio[0].decode(packet):
            _check_limits(frame, buffered_sample_count=buffer.samples)
            frame.pts = None  # An interrupted recording has gaps, which AudioFifo rejects.
            buffer.write(frame)
    stream_frame = buffer.read()
    if stream_frame is None:
        raise ValueError("the audio stream has no samples")
    return stream_frame


def _check_limits(frame: av.AudioFrame, *, buffered_sample_count: int) -> None:
    sample_rate, channel_count = frame.sample_rate, frame.layout.nb_channels
    if not 0 < sample_rate <= MAX_SOURCE_SAMPLE_RATE or channel_count > MAX_CHANNEL_COUNT:
        raise ValueError(f"unsupported {sample_rate=} or {channel_count=}")
    duration_seconds = (buffered_sample_count + frame.samples) / sample_rate
    if duration_seconds > MAX_ANSWER_SECONDS + DURATION_TOLERANCE_SECONDS:
        message = f"audio duration exceeds MAX_ANSWER_SECONDS={MAX_ANSWER_SECONDS}"
        raise AudioError(AudioErrorCode.TOO_LONG, message)


def _resample_to_mono(frame: av.AudioFrame) -> Samples:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    frames = [*resampler.resample(frame), *resampler.resample(None)]
    samples = np.concatenate([output.to_ndarray()[0] for output in frames], dtype=np.float32)
    return np.clip(np.nan_to_num(samples), -1, 1)
