import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { leaveTeam } from '../../tools/actions/teamMembership';
import { listUnsentCaptures } from '../../tools/database/uploadQueue';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import ConfirmSheet from '../Common/ConfirmSheet';
import OnlineButton from '../Common/OnlineButton';

const LeaveTeamButton = ({ team }) => {
  const runtime = useRuntime();
  const { t } = useTranslation();
  const unsentCount = useDatabaseQuery(listUnsentCaptures).data?.length ?? 0;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <OnlineButton
        variant="danger"
        label={t('team.leave.action')}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('team.leave.title', { teamName: team.name })}
        message={t('team.leave.message')}
        confirmLabel={t('team.leave.confirm')}
        needsNetwork
        onConfirm={() => leaveTeam(runtime)}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Banner icon="time-outline" message={t('team.leave.unsent', { count: unsentCount })} />
        )}
      </ConfirmSheet>
    </>
  );
};

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});

export default LeaveTeamButton;
