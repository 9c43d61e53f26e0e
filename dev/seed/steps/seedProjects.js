import { format, subDays } from 'date-fns';

import { createProject } from '../../apiClient/projects';

const getPastDate = (daysAgo) => format(subDays(new Date(), daysAgo), 'yyyy-MM-dd');

const PROJECTS = {
  roof: {
    name: 'Hartley re-roof',
    address: '418 Alder Ave, Denver',
    lat: 39.7392,
    lng: -104.9903,
    customerName: 'Joan Hartley',
    customerPhone: '(303) 555-0118',
    claimNumber: 'CLM-204817',
    lossDate: getPastDate(12),
    notes: 'Hail and wind claim. The side gate is unlocked; the dog is friendly.',
  },
  water: {
    name: 'Nguyen water damage',
    address: '77 Birchwood Ct, Lakewood',
    lat: 39.7047,
    lng: -105.0814,
    customerName: 'Minh Nguyen',
    customerPhone: '(303) 555-0173',
    claimNumber: 'CLM-205102',
    lossDate: getPastDate(4),
  },
  kitchen: {
    name: 'Okafor kitchen remodel',
    address: '2950 Canyon Rd, Golden',
    lat: 39.7555,
    lng: -105.2211,
    customerName: 'Ada Okafor',
  },
  service: {
    name: 'Maple Court panel upgrade',
    address: '1204 Maple Ct, Unit 4, Arvada',
    lat: 39.8028,
    lng: -105.0875,
  },
  fence: { name: 'Brennan fence and deck', address: '63 Prairie View Ln, Aurora' },
};

export const SITES = Object.values(PROJECTS).filter(({ lat }) => lat);

export const seedProjects = async ({ admin }) => {
  const projects = {};
  for (const [key, fields] of Object.entries(PROJECTS)) {
    projects[key] = await createProject(admin, fields);
  }
  await admin.api.patch(`/projects/${projects.fence.id}`, { status: 'archived' });
  return { projects };
};
