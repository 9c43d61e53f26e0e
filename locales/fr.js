import account from './fr/account.json';
import activity from './fr/activity.json';
import annotation from './fr/annotation.json';
import attachments from './fr/attachments.json';
import auth from './fr/auth.json';
import camera from './fr/camera.json';
import capture from './fr/capture.json';
import checklists from './fr/checklists.json';
import common from './fr/common.json';
import errors from './fr/errors.json';
import exportStrings from './fr/exports.json';
import grid from './fr/grid.json';
import importing from './fr/importing.json';
import library from './fr/library.json';
import merge from './fr/merge.json';
import navigation from './fr/navigation.json';
import projects from './fr/projects.json';
import reports from './fr/reports.json';
import selection from './fr/selection.json';
import sharing from './fr/sharing.json';
import storage from './fr/storage.json';
import tags from './fr/tags.json';
import team from './fr/team.json';
import trash from './fr/trash.json';
import uploads from './fr/uploads.json';

export default {
  account,
  activity,
  annotation,
  attachments,
  auth,
  camera,
  capture,
  checklists,
  common,
  errors,
  exports: exportStrings,
  grid,
  importing,
  library,
  merge,
  navigation,
  projects,
  reports,
  selection,
  sharing,
  storage,
  tags,
  team,
  trash,
  uploads,
};
