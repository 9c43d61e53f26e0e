import { useState } from 'react';

import maxLengths from '../../constants/maxLengths.json';
import { createTeam } from '../../tools/actions/teamMembership';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import PromptSheet from '../Common/PromptSheet';

const CreateTeamSheet = (sheetProps) => {
  const runtime = useRuntime();
  const { t } = useTranslation();
  // One id for all attempts, so that a retry after a lost reply creates no second team.
  const [id] = useState(() => runtime.services.createId());

  return (
    <PromptSheet
      title={t('team.create.title')}
      label={t('team.fields.name')}
      hint={t('team.create.hint')}
      submitLabel={t('team.create.submit')}
      autoCapitalize="words"
      maxLength={maxLengths.TeamCreateRequest.name}
      needsNetwork
      onSubmit={(name) => createTeam(runtime, { id, name })}
      {...sheetProps}
    />
  );
};

export default CreateTeamSheet;
