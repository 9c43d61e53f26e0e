import { addTag } from '../../apiClient/tags';

const CAPTION_PATTERNS_BY_TAG = {
  Electrical: /panel|wiring|disconnect/,
  Plumbing: /valves|Supply line|heater/,
  Repaired: /^New (cedar|architectural)/,
  'Storm damage': /wind|hail hits/,
  'For the adjuster': /hail hits|flashing|28%/,
  Leak: /Water stain|Supply line/,
};

export const seedTags = async ({ member, captures }) => {
  const allCaptures = Object.values(captures).flat();
  for (const [name, pattern] of Object.entries(CAPTION_PATTERNS_BY_TAG)) {
    for (const capture of allCaptures.filter(({ caption }) => pattern.test(caption))) {
      await addTag(member, capture, name);
    }
  }
};
