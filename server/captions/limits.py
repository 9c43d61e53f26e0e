# Two minutes, plus the time that a recorder takes to stop.
MAX_DURATION_S = 125
# That duration as uncompressed 48 kHz stereo.
MAX_SIZE_BYTES = 25_000_000
