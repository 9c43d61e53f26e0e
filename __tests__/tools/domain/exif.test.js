import { getExifLocation, getExifTime } from '../../../tools/domain/exif';

const DateTimeOriginal = '2024:07:04 20:25:08';

// A phone in Paris, in winter.
const clock = {
  getNowMs: () => Date.UTC(2027, 0, 8),
  getUtcOffsetMinutes: (timestampMs) => (new Date(timestampMs).getUTCMonth() === 6 ? 120 : 60),
};

describe('getExifTime', () => {
  it('uses the stated offset', () => {
    const exif = { DateTimeOriginal, OffsetTimeOriginal: '-03:30' };

    expect(getExifTime(exif, clock)).toBe('2024-07-04T20:25:08.000-03:30');
  });

  it('derives a missing offset from the GPS time', () => {
    const exif = { DateTimeOriginal, GPSDateStamp: '2024:07:05', GPSTimeStamp: '01:24:50' };

    expect(getExifTime(exif, clock)).toBe('2024-07-04T20:25:08.000-05:00');
  });

  it('derives no offset from a stale GPS fix', () => {
    const exif = { DateTimeOriginal, GPSDateStamp: '2024:07:05', GPSTimeStamp: '01:03:00' };

    expect(getExifTime(exif, clock)).toBe('2024-07-04T20:25:08.000+02:00');
  });

  it('falls back to the offset that the phone had on that date', () => {
    expect(getExifTime({ DateTimeOriginal }, clock)).toBe('2024-07-04T20:25:08.000+02:00');
  });

  it('falls back to the digitized time', () => {
    const exif = { DateTimeDigitized: DateTimeOriginal, OffsetTimeDigitized: '+05:45' };

    expect(getExifTime(exif, clock)).toBe('2024-07-04T20:25:08.000+05:45');
  });

  it.each([
    null,
    {},
    { DateTimeOriginal: '    :  :     :  :  ' },
    { DateTimeOriginal: '0000:00:00 00:00:00' },
    { DateTimeOriginal: '1970:01:01 00:00:00' },
    { DateTimeOriginal: '2099:01:01 00:00:00' },
  ])('returns null for %j', (exif) => {
    expect(getExifTime(exif, clock)).toBeNull();
  });
});

describe('getExifLocation', () => {
  const references = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };

  it.each([
    ['iOS', { GPSLatitude: 33.45, GPSLongitude: 70.66, GPSHPositioningError: 4.7 }],
    ['Android', { GPSLatitude: -33.45, GPSLongitude: -70.66, GPSHPositioningError: '47/10' }],
  ])('reads a south-western location as %s reports it', (_platform, tags) => {
    const location = getExifLocation({ ...references, ...tags });

    expect(location).toEqual({ lat: -33.45, lng: -70.66, accuracyM: 4.7 });
  });

  it('keeps a location on the prime meridian', () => {
    const location = getExifLocation({ GPSLatitude: 51.48, GPSLongitude: 0 });

    expect(location).toEqual({ lat: 51.48, lng: 0, accuracyM: null });
  });

  it.each([
    null,
    references,
    { ...references, GPSLatitude: 0, GPSLongitude: 0 },
    { GPSLatitude: '', GPSLongitude: '' },
    { GPSLatitude: 41.8 },
    { GPSLatitude: 91, GPSLongitude: 10 },
  ])('returns null for %j', (exif) => {
    expect(getExifLocation(exif)).toBeNull();
  });
});
