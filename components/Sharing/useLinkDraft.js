import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createLink } from '../../tools/actions/editLinks';
import { listCaptures } from '../../tools/database/captures';
import { summarizeLinkDraft } from '../../tools/domain/shareLinks';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useServices } from '../../tools/hooks/useRuntime';
import { useLinkAction } from './useLinks';

/** `draft` has the fields of a saved link that the editor reads. */
export const useLinkDraft = ({ projectId, initialCaptureIds }) => {
  const { createId } = useServices();
  const saveLink = useLinkAction(createLink);
  const capturesQuery = useDatabaseQuery(listCaptures, { projectId });
  const [linkId, setLinkId] = useState(createId);
  const { control, formState, setValue } = useForm({
    defaultValues: {
      all: !initialCaptureIds,
      captureIds: initialCaptureIds ?? [],
      label: '',
      password: null,
      expiresAt: null,
      withCaptions: true,
    },
  });
  const fields = useWatch({ control });
  const summary = summarizeLinkDraft(capturesQuery.data ?? [], fields);

  const changeDraft = (changes) => {
    Object.entries(changes).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true }),
    );
    // After a lost reply, the same id would return the stored link without these changes.
    setLinkId(createId());
  };

  return {
    draft: { ...fields, ...summary, projectId, hasPassword: fields.password !== null },
    isDirty: formState.isDirty,
    capturesQuery,
    changeDraft,
    saveDraft: () => saveLink({ ...fields, id: linkId, projectId, captureIds: summary.captureIds }),
  };
};
