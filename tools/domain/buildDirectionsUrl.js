/** Returns the link that opens a project's pin, or else its address, in the phone's maps app. */
export const buildDirectionsUrl = ({ address, lat, lng }, operatingSystem) => {
  const destination = encodeURIComponent(lat === null ? address : `${lat},${lng}`);
  return operatingSystem === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
};
