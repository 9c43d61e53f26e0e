/** Identifies the query of listProjects to stallDatabaseReads and failDatabaseReads. */
export const PROJECT_LIST_SQL = 'ORDER BY active_at_ms DESC LIMIT ?4';

export const openProject = async (phone, title = '12 Oak St') => {
  await phone.openTab(phone.t('navigation.projects'));
  await phone.getText(title).click();
};

export const chooseProjectAction = async (phone, name) => {
  await phone.getButton(phone.t('common.more')).click();
  await phone.getButton(name).click();
};

export const getGridPhotos = (phone) => phone.getButton(/^Photo, /);

/** The path of a project's first pull, which has no cursor. */
export const getProjectPullPath = (project) => `/sync?projectId=${project.id}`;
