import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/durations';
import { createApiClient } from '../../dev/apiClient/createApiClient';
import { mergeProject } from '../../dev/apiClient/projects';
import { signOut } from '../../tools/actions/signOut';
import { signIn } from './accountSteps';
import { PORTAL_REPLIES } from './createFaultyLink';
import { pickRecent } from './userSteps';

// A save makes about 20 device calls, so a trigger can land on each of them, or in what follows.
const MAX_TRIGGER_CALL_COUNT = 40;
const MAX_BURST_LENGTH = 3;
const CLOCK_JUMPS_MS = [MINUTE_MS, HOUR_MS, DAY_MS, 45 * DAY_MS, 400 * DAY_MS];

const armRequestFault =
  (name) =>
  ({ phone, choice }) =>
    phone.link.armedFaults.push(...Array(1 + (choice % MAX_BURST_LENGTH)).fill(name));

const killApp = ({ world, phone, choice }) =>
  phone.addCallTrigger(choice % MAX_TRIGGER_CALL_COUNT, () => {
    world.history.countFault('killedApp');
    phone.killApp();
  });

const fillDisk = ({ world, phone, choice, variant }) =>
  phone.addCallTrigger(choice % MAX_TRIGGER_CALL_COUNT, () => {
    phone.fullDisk = { countFaultOnce: world.history.createFaultCounter('fullDisk') };
    world.scheduleRecovery(variant, () => {
      phone.fullDisk = null;
    });
  });

const openPortal = ({ world, phone, choice, variant }) => {
  phone.link.portal = {
    reply: PORTAL_REPLIES[choice % PORTAL_REPLIES.length],
    countFaultOnce: world.history.createFaultCounter('captivePortal'),
  };
  world.scheduleRecovery(variant, () => {
    phone.link.portal = null;
  });
};

const leaveWifi =
  (name, connectionType) =>
  ({ world, phone, variant }) => {
    if (phone.connectionType !== 'wifi') return;
    world.history.countFault(name);
    phone.setConnectionType(connectionType);
    world.scheduleRecovery(variant, () => phone.setConnectionType('wifi'));
  };

const expireToken = ({ phone, choice }) => {
  phone.link.isTokenExpiring = true;
  phone.link.isRefreshReplyLost = choice % 2 === 0;
};

const revokeSession = async ({ world, session }) => {
  const refreshToken = session.authorizer.getRefreshToken();
  await createApiClient(world.server).post('/auth/sign-out', { refreshToken });
  world.history.countFault('revokedSession');
};

const switchAccount = async ({ world, phone, session, choice }) => {
  const otherAccounts = world.accounts.filter(({ id }) => id !== session.userId);
  await phone.startAction(() => signOut(phone.runtime));
  await phone.launchApp();
  if (phone.session) return;
  await signIn(phone, otherAccounts[choice % otherAccounts.length]);
  if (phone.session) world.history.countFault('switchedAccount');
};

const changeClock = ({ world, phone, choice, variant }) => {
  const jumpMs = CLOCK_JUMPS_MS[choice % CLOCK_JUMPS_MS.length] * (variant % 2 === 0 ? 1 : -1);
  phone.time.controls.setNowMs(phone.time.clock.getNowMs() + jumpMs);
  phone.time.controls.setUtcOffsetMinutes(((variant % 25) - 12) * 60);
  world.history.countFault('clockJump');
};

const moveDocuments = ({ world, phone }) => {
  phone.moveDirectory();
  world.history.countFault('changedDocumentsPath');
};

const listServerProjects = async ({ admin }) => (await admin.api.get('/projects')).results;

const deleteProject = async ({ world, choice, variant }) => {
  const project = pickRecent(await listServerProjects(world), choice);
  if (!project) return;
  await world.admin.api.delete(`/projects/${project.id}`);
  world.history.countFault('deletedProject');
  if (choice % 2 === 0) {
    world.scheduleRecovery(variant, () => world.admin.api.post(`/projects/${project.id}/restore`));
  }
};

const mergeProjects = async ({ world, choice, variant }) => {
  const projects = await listServerProjects(world);
  const [source, target] = [pickRecent(projects, choice), pickRecent(projects, variant)];
  if (source === target) return;
  await mergeProject(world.admin, { source, target });
  world.history.countFault('mergedProject');
};

export const setRole = (world, member, role) =>
  world.admin.api.patch(`/members/${member.id}`, { role });

const demoteMember = async ({ world, choice, variant }) => {
  const member = world.members[choice % world.members.length];
  const { memberships } = await member.api.get('/me');
  if (memberships[0].role === 'viewer') return;
  await setRole(world, member, 'viewer');
  world.history.countFault('demotedMember');
  world.scheduleRecovery(variant, () => setRole(world, member, 'member'));
};

/** [weight, step] by name. A step arms a fault, which is counted only when it takes effect. */
export const FAULT_STEPS = {
  killApp: [12, killApp],
  loseRequest: [6, armRequestFault('lostRequest')],
  loseReply: [8, armRequestFault('lostReply')],
  repeatRequest: [6, armRequestFault('repeatedRequest')],
  failBeforeCommit: [3, armRequestFault('errorBeforeCommit')],
  failAfterCommit: [3, armRequestFault('errorAfterCommit')],
  openPortal: [3, openPortal],
  dropToCellular: [3, leaveWifi('droppedToCellular', 'cellular')],
  goOffline: [2, leaveWifi('lostSignal', 'none')],
  expireToken: [4, expireToken],
  revokeSession: [1, revokeSession],
  switchAccount: [2, switchAccount],
  changeClock: [3, changeClock],
  fillDisk: [3, fillDisk],
  moveDocuments: [2, moveDocuments],
  deleteProject: [2, deleteProject],
  mergeProjects: [1, mergeProjects],
  demoteMember: [2, demoteMember],
};
