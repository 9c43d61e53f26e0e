import account from './en/account.json';
import activity from './en/activity.json';
import annotation from './en/annotation.json';
import attachments from './en/attachments.json';
import auth from './en/auth.json';
import camera from './en/camera.json';
import capture from './en/capture.json';
import checklists from './en/checklists.json';
import common from './en/common.json';
import errors from './en/errors.json';
import exportStrings from './en/exports.json';
import grid from './en/grid.json';
import importing from './en/importing.json';
import library from './en/library.json';
import merge from './en/merge.json';
import navigation from './en/navigation.json';
import projects from './en/projects.json';
import reports from './en/reports.json';
import selection from './en/selection.json';
import sharing from './en/sharing.json';
import storage from './en/storage.json';
import tags from './en/tags.json';
import team from './en/team.json';
import trash from './en/trash.json';
import uploads from './en/uploads.json';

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
