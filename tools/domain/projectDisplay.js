/** Projects are known by their address; the name describes the job. */
export const getProjectTitle = (project) => project.address || project.name;

export const getProjectSubtitle = (project) =>
  project.name === getProjectTitle(project) ? '' : project.name;
