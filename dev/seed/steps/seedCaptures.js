import { formatISO, sub } from 'date-fns';
import sharp from 'sharp';

import { uploadCapture } from '../../apiClient/captures';
import { readScene } from '../../scenes/sceneFiles';

const MINUTES_BETWEEN_PHOTOS = 7;

// By project, oldest first: [daysAgo, scene, area, stage, caption].
const PHOTOS = {
  fence: [
    [24, 'fence-damage', 'Back yard', 'before', 'Three pickets broken by the wind'],
    [21, 'fence-new', 'Back yard', 'after', 'New cedar pickets, ready for stain'],
  ],
  service: [
    [8, 'house-brick', '', null, 'Unit 4 from the street'],
    [8, 'breaker-panel', 'Basement', 'after', 'New 200 A panel, circuits labelled'],
    [8, 'water-heater', 'Basement', null, 'Water heater bonded and strapped'],
    [8, 'condenser', 'Side yard', null, 'Condenser on its own disconnect'],
  ],
  kitchen: [
    [14, 'wall-framing', 'Kitchen', 'during', 'Rough-in wiring and insulation on the north wall'],
    [5, 'sink-plumbing', 'Kitchen', 'during', 'New trap and shut-off valves, tested dry'],
    [5, 'kitchen', 'Kitchen', 'after', 'Cabinets, counter and backsplash complete'],
  ],
  water: [
    [3, 'house-cottage', '', null, 'Front of the property'],
    [3, 'ceiling-stain', 'Bedroom', 'before', 'Water stain on ceiling, about 3 ft across'],
    [3, 'sink-plumbing', 'Bathroom', 'before', 'Supply line upstairs was the source'],
    [1, 'wall-framing', 'Bedroom', 'during', ''],
    [1, 'moisture-meter', 'Bedroom', 'during', 'Drywall still reads 28% above the baseboard'],
  ],
  roof: [
    [2, 'roof-damage', 'North slope', 'before', 'Missing shingles and hail hits, marked in chalk'],
    [2, 'gutter', 'Gutters', 'before', 'Gutter full of leaves, fascia stained at the downspout'],
    [2, 'chimney', 'Chimney', 'before', 'Step flashing to be replaced'],
    [2, 'condenser', 'Side yard', 'before', 'No hail damage on the condenser fins'],
    [0, 'roof-new', 'North slope', 'after', 'New architectural shingles and pipe boot'],
    [0, 'house-front', '', 'after', 'Finished roof from the street'],
  ],
};

const buildCaptureFields = (project, [daysAgo, scene, area, stage, caption], minutesAgo) => ({
  projectId: project.id,
  takenAt: formatISO(sub(new Date(), { days: daysAgo, minutes: minutesAgo })),
  ...(project.lat !== null && { lat: project.lat, lng: project.lng, accuracyM: 6 }),
  scene,
  area,
  stage,
  caption,
});

// The in-memory server does not decode photos, so it knows only the size that it is sent.
export const uploadScene = async (account, fields) => {
  const { autoOrient: size } = await sharp(readScene(fields.scene)).metadata();
  return uploadCapture(account, { ...fields, ...size });
};

export const seedCaptures = async ({ admin, member, projects }) => {
  const captures = {};
  for (const [key, photos] of Object.entries(PHOTOS)) {
    const author = key === 'kitchen' ? admin : member;
    captures[key] = await Promise.all(
      photos.map((photo, index) => {
        const minutesAgo = (photos.length - index) * MINUTES_BETWEEN_PHOTOS;
        return uploadScene(author, buildCaptureFields(projects[key], photo, minutesAgo));
      }),
    );
  }
  for (const [before, after] of [[captures.roof[0], captures.roof[4]], captures.fence]) {
    await member.api.patch(`/captures/${after.id}`, { beforeCaptureId: before.id });
  }
  const stainCapture = captures.water.find(({ caption }) => caption.startsWith('Water stain'));
  return { captures, stainCapture };
};
