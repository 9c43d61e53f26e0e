import { addTagToCaptures, removeTagFromCaptures } from '../../tools/actions/editTags';
import { listCapturesByIds } from '../../tools/database/captures';
import { listTags } from '../../tools/database/tags';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useSession } from '../../tools/hooks/useSession';
import { useAsyncAction } from '../Common/useAsyncAction';

const loadCapturesAndTags = async (database, params) => ({
  captures: await listCapturesByIds(database, params),
  teamTags: await listTags(database, params),
});

/** The live tags of captureIds, as `appliedTags` [{name, captureCount}], and the edits on them. */
export const useTagEditor = (captureIds) => {
  const session = useSession();
  const { data, error, retry } = useDatabaseQuery(loadCapturesAndTags, { captureIds });
  const { captures = [], teamTags } = data ?? {};

  const listTaggedIds = (name) =>
    captures.filter(({ tags }) => tags.includes(name)).map(({ id }) => id);
  const appliedTags = [...new Set(captures.flatMap(({ tags }) => tags))].map((name) => ({
    name,
    captureCount: listTaggedIds(name).length,
  }));

  const { runAction: addTag } = useAsyncAction((name) => {
    const taggedIds = new Set(listTaggedIds(name));
    const untaggedIds = captureIds.filter((id) => !taggedIds.has(id));
    return addTagToCaptures(session, { captureIds: untaggedIds, name });
  });
  const { runAction: removeTag } = useAsyncAction((name) =>
    removeTagFromCaptures(session, { captureIds: listTaggedIds(name), name }),
  );

  return { teamTags, appliedTags, error, retry, addTag, removeTag };
};
