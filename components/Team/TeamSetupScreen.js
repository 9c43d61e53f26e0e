import { useState } from 'react';

import { useUnsentCount } from '../../tools/hooks/useUploadQueue';
import { useTranslation } from '../../tools/hooks/useTranslation';
import StepScreen from '../Auth/StepScreen';
import Banner from '../Common/Banner';
import EmptyState from '../Common/EmptyState';
import IconButton from '../Common/IconButton';
import OnlineButton from '../Common/OnlineButton';
import CreateTeamSheet from './CreateTeamSheet';

const TeamSetupScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <StepScreen
      title={t('team.setup.title')}
      isLargeTitle
      actions={
        <IconButton
          icon="settings-outline"
          label={t('account.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <>
          <OnlineButton
            icon="add"
            label={t('team.create.title')}
            onPress={() => setIsCreating(true)}
          />
          <OnlineButton
            variant="outline"
            icon="link-outline"
            label={t('team.join.title')}
            onPress={() => navigation.navigate('JoinTeam')}
          />
        </>
      }
    >
      {unsentCount > 0 && (
        <Banner
          icon="time-outline"
          message={t('team.setup.unsent', { count: unsentCount })}
          actionLabel={t('account.reviewUploads')}
          onAction={() => navigation.navigate('Uploads')}
        />
      )}
      <EmptyState
        icon="people-outline"
        title={t('team.setup.heading')}
        message={t('team.setup.message')}
      />
      <CreateTeamSheet isVisible={isCreating} onClose={() => setIsCreating(false)} />
    </StepScreen>
  );
};

export default TeamSetupScreen;
