// The layout of boxes and of the track header is that of ISO/IEC 14496-12.
const HEADER_SIZE_BYTES = 8;
const LARGE_SIZE_MARKER = 1;
const MATRIX_SIZE_BYTES = 36;
// A track header ends with its display matrix, width and height.
const MATRIX_TO_END_BYTES = MATRIX_SIZE_BYTES + 8;
// The first two rows of the matrix each begin with a vector (x, y).
const VECTOR_OFFSETS = [0, 12];

const readView = (handle, offset, length) => {
  handle.offset = offset;
  return new DataView(Uint8Array.from(handle.readBytes(length)).buffer);
};

const readBox = (handle, offset) => {
  const header = readView(handle, offset, HEADER_SIZE_BYTES);
  const type = String.fromCharCode(...new Uint8Array(header.buffer, 4));
  let start = offset + HEADER_SIZE_BYTES;
  let sizeBytes = header.getUint32(0);
  if (sizeBytes === LARGE_SIZE_MARKER) {
    const largeSize = readView(handle, start, 8);
    sizeBytes = largeSize.getUint32(0) * 2 ** 32 + largeSize.getUint32(4);
    start += largeSize.byteLength;
  }
  const end = offset + sizeBytes;
  if (end < start || end > handle.size) {
    throw new Error(`The box at offset ${offset} has the invalid size ${sizeBytes}`);
  }
  return { type, start, end };
};

const listChildBoxes = (handle, parent, type) => {
  const boxes = [];
  for (let offset = parent.start; offset < parent.end; offset = boxes.at(-1).end) {
    boxes.push(readBox(handle, offset));
  }
  return boxes.filter((box) => box.type === type);
};

const listTrackHeaders = (handle) =>
  listChildBoxes(handle, { start: 0, end: handle.size }, 'moov')
    .flatMap((movie) => listChildBoxes(handle, movie, 'trak'))
    .flatMap((track) => listChildBoxes(handle, track, 'tkhd'));

const rotateMatrixClockwise = (matrix) => {
  for (const offset of VECTOR_OFFSETS) {
    const [x, y] = [matrix.getInt32(offset), matrix.getInt32(offset + 4)];
    matrix.setInt32(offset, -y);
    matrix.setInt32(offset + 4, x);
  }
};

/**
 * Makes players turn an MP4 clockwise by quarterTurnCount, without touching its frames. handle is
 * an open file: {size, offset, readBytes, writeBytes}.
 */
export const rotateMp4 = (handle, quarterTurnCount) => {
  for (const { end } of listTrackHeaders(handle)) {
    const fields = readView(handle, end - MATRIX_TO_END_BYTES, MATRIX_TO_END_BYTES);
    const width = fields.getUint32(MATRIX_SIZE_BYTES);
    if (width === 0) continue;
    for (let count = 0; count < quarterTurnCount; count += 1) rotateMatrixClockwise(fields);
    handle.offset = end - MATRIX_TO_END_BYTES;
    handle.writeBytes(new Uint8Array(fields.buffer));
  }
};
