import account from './es/account.json';
import activity from './es/activity.json';
import annotation from './es/annotation.json';
import attachments from './es/attachments.json';
import auth from './es/auth.json';
import camera from './es/camera.json';
import capture from './es/capture.json';
import checklists from './es/checklists.json';
import common from './es/common.json';
import errors from './es/errors.json';
import exportStrings from './es/exports.json';
import grid from './es/grid.json';
import importing from './es/importing.json';
import library from './es/library.json';
import merge from './es/merge.json';
import navigation from './es/navigation.json';
import projects from './es/projects.json';
import reports from './es/reports.json';
import selection from './es/selection.json';
import sharing from './es/sharing.json';
import storage from './es/storage.json';
import tags from './es/tags.json';
import team from './es/team.json';
import trash from './es/trash.json';
import uploads from './es/uploads.json';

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
