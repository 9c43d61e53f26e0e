import maxLengths from '../../constants/maxLengths.json';

export const PROJECT_MAX_LENGTHS = maxLengths.ProjectCreateRequest;

const TEXT_FIELD_NAMES = [
  'address',
  'name',
  'customerName',
  'customerPhone',
  'claimNumber',
  'notes',
];

const getDefaultName = (address) => [...address].slice(0, PROJECT_MAX_LENGTHS.name).join('').trim();

export const buildProjectFormValues = (project) => ({
  ...Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, project?.[name] ?? ''])),
  // A name that only repeats the address is shown empty, so that it follows a corrected address.
  name: project && project.name !== getDefaultName(project.address) ? project.name : '',
  lossDate: project?.lossDate ?? null,
  pin: Number.isFinite(project?.lat) ? { lat: project.lat, lng: project.lng } : null,
});

/** Converts form values to project fields. A project with no name is named by its address. */
export const parseProjectFormValues = ({ pin, lossDate, ...values }) => {
  const texts = Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, values[name].trim()]));
  return {
    ...texts,
    name: texts.name || getDefaultName(texts.address),
    lossDate,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
  };
};

/** Returns the fields that differ. lat and lng are one value, so they are sent together. */
export const pickChangedProjectFields = (previousFields, fields) => {
  const changedFields = Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== previousFields[name]),
  );
  const hasPinChanged = 'lat' in changedFields || 'lng' in changedFields;
  return hasPinChanged ? { ...changedFields, lat: fields.lat, lng: fields.lng } : changedFields;
};
