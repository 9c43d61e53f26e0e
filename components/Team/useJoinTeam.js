import { useNavigation } from '@react-navigation/native';

import { joinTeam } from '../../tools/actions/teamMembership';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useAccount } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';

/** Returns an async action that takes an invite's token. */
export const useJoinTeam = () => {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const currentTeamId = useAccount((account) => account.teamId);
  const showToast = useToast();
  const { t } = useTranslation();

  return useAsyncAction(
    async (token) => {
      const { teamId, teamName } = await joinTeam(runtime, { token });
      showToast({ tone: 'success', message: t('team.join.done', { teamName }) });
      // Switching to another team resets the navigator by itself.
      if (teamId === currentTeamId) navigation.popToTop();
    },
    { hasErrorToast: false },
  );
};
