import sharp from 'sharp';

import { chooseProjectAction, openProject } from './projects';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" rx="48" fill="#06142A"/>
  <path d="M44 150 128 72l84 78M84 184l44-40 44 40" fill="none" stroke="#FFF" stroke-width="20"/>
</svg>`;

export const uploadLogo = async (admin) =>
  admin.api.uploadFile('/team/logo', await sharp(Buffer.from(LOGO_SVG)).png().toBuffer());

export const openReportsTab = async (phone, project) => {
  await openProject(phone, project.address);
  await phone.openTab('Reports');
};

export const openReportBuilder = async (phone, project) => {
  await openReportsTab(phone, project);
  await phone.getButton('New report').click();
};

export const openProjectExports = async (phone, project) => {
  await openProject(phone, project.address);
  await chooseProjectAction(phone, 'Export ZIP');
};

/** Shows the phone each report or export with these fields, by its index in a list. */
export const overrideJobs = (phone, fieldsByIndex) =>
  phone.page.context().route(/\/api\/(reports|exports)(\?.*|\/[\w-]+)?$/, async (route) => {
    const body = await (await route.fetch()).json();
    const overrideJob = (job, index = 0) => ({ ...job, ...fieldsByIndex[index] });
    const json = body.results
      ? { ...body, results: body.results.map(overrideJob) }
      : overrideJob(body);
    await route.fulfill({ json });
  });
