const LEVEL_TOLERANCE_DEGREES = 1;
const FLAT_PITCH_DEGREES = 70;

const convertToDegrees = (radians) => (radians * 180) / Math.PI;

/**
 * Reads a gravity vector. axisDegrees is the nearest upright or sideways orientation, and
 * deviationDegrees the clockwise tilt from it. Android reports the opposite signs to iOS, which
 * adds 180 to axisDegrees and changes nothing else.
 */
export const computeLevel = ({ x, y, z }) => {
  const rollDegrees = convertToDegrees(Math.atan2(x, -y));
  const pitchDegrees = convertToDegrees(Math.atan2(Math.abs(z), Math.hypot(x, y)));
  const axisDegrees = Math.round(rollDegrees / 90) * 90;
  const deviationDegrees = Math.round((rollDegrees - axisDegrees) * 100) / 100;
  const isFlat = pitchDegrees > FLAT_PITCH_DEGREES;
  const isLevel = !isFlat && Math.abs(deviationDegrees) <= LEVEL_TOLERANCE_DEGREES;
  return { axisDegrees, deviationDegrees, isFlat, isLevel };
};
