import { seedAnnotations } from './steps/seedAnnotations';
import { seedAttachments } from './steps/seedAttachments';
import { seedCaptures } from './steps/seedCaptures';
import { seedChecklists } from './steps/seedChecklists';
import { seedComments } from './steps/seedComments';
import { seedCompany } from './steps/seedCompany';
import { seedLinks } from './steps/seedLinks';
import { seedProjects } from './steps/seedProjects';
import { seedReports } from './steps/seedReports';
import { seedTags } from './steps/seedTags';
import { seedVoiceCaptions } from './steps/seedVoiceCaptions';

const STEPS = [
  // Each step receives {admin, member, viewer} and whatever the steps before it returned.
  seedCompany,
  seedProjects,
  seedCaptures,
  seedVoiceCaptions,
  seedAnnotations,
  seedComments,
  seedTags,
  seedAttachments,
  seedChecklists,
  seedLinks,
  seedReports,
];

/** Fills a team with a company's work, through the API. */
export const seedTeam = async (team) => {
  const context = { ...team };
  for (const runStep of STEPS) {
    Object.assign(context, await runStep(context));
  }
  return context;
};
