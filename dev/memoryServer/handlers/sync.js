export const getHealth = () => ({ status: 'ok' });

export const pullChanges = ({ state, team, query: { cursor = '', projectId } }) => {
  if (projectId) {
    team.getEntity('project', projectId);
  }
  const [epoch, cursorVersion] = cursor.split(':');
  const afterVersion = epoch === state.epoch ? Number(cursorVersion) : 0;
  const changes = team.listChanges({ projectId, afterVersion });
  return {
    changes,
    cursor: `${state.epoch}:${changes.at(-1)?.version ?? afterVersion}`,
    hasMore: false,
    epoch: state.epoch,
    epochStartVersion: afterVersion ? null : (state.epochStartVersion ?? 0),
  };
};
