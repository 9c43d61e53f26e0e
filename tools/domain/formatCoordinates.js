/** Five decimals are about a metre. The decimal point stays in every language, as maps apps expect. */
export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
