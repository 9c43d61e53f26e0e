const EARTH_RADIUS_M = 6_371_000;

export const MAX_USABLE_ACCURACY_M = 100;

export const NEARBY_RADIUS_M = 300;

export const convertToRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the haversine distance between two {lat, lng} points. */
export const computeDistanceMeters = (from, to) => {
  const latSine = Math.sin(convertToRadians(to.lat - from.lat) / 2);
  const lngSine = Math.sin(convertToRadians(to.lng - from.lng) / 2);
  const latCosines = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latSine ** 2 + latCosines * lngSine ** 2));
};

export const isAccuratePosition = (position) =>
  Number.isFinite(position?.accuracyM) && position.accuracyM < MAX_USABLE_ACCURACY_M;

/** Lists the projects within 300 m of an accurate position, nearest first, with distanceM. */
export const listNearbyProjects = (projects, position) => {
  if (!isAccuratePosition(position)) return [];
  return projects
    .filter((project) => project.lat !== null)
    .map((project) => ({ ...project, distanceM: computeDistanceMeters(position, project) }))
    .filter(({ distanceM }) => distanceM <= NEARBY_RADIUS_M)
    .sort((a, b) => a.distanceM - b.distanceM);
};
