/** Returns the link that opens a project in the phone's own maps app. A pin beats the address. */
export const buildDirectionsUrl = ({ address, lat, lng }, operatingSystem) => {
  const destination = encodeURIComponent(lat === null ? address : `${lat},${lng}`);
  return operatingSystem === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
};
