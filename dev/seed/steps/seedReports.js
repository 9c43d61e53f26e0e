import { createReport } from '../../apiClient/fileJobs';

export const seedReports = async ({ admin, member, captures }) => {
  const reports = {
    damage: await createReport(member, {
      title: 'Roof damage assessment',
      captures: captures.roof.filter(({ stage }) => stage === 'before'),
      summary:
        'Hail and wind removed shingles from the north slope and lifted the chimney flashing. ' +
        'We recommend replacing the slope and the step flashing.',
      withStamp: true,
    }),
    completion: await createReport(admin, {
      title: 'Completion report',
      captures: captures.roof,
      perPage: 4,
      withChecklists: true,
    }),
  };
  return { reports };
};
