import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { switchTeam } from '../../tools/actions/updateAccount';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useAccount } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Avatar from '../Common/Avatar';
import Divider from '../Common/Divider';
import Icon from '../Common/Icon';
import ListRow from '../Common/ListRow';
import RadioRow from '../Common/RadioRow';
import Sheet from '../Common/Sheet';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useToast } from '../Common/useToast';
import CreateTeamSheet from './CreateTeamSheet';

const AVATAR_SIZE = 40;

const ActionRow = ({ icon, ...rowProps }) => (
  <ListRow
    leading={<Icon name={icon} color="muted" style={styles.icon} />}
    needsNetwork
    {...rowProps}
  />
);

const TeamSwitcherSheet = ({ isVisible, onClose }) => {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const showToast = useToast();
  const { t } = useTranslation();
  const memberships = useAccount((account) => account.user?.memberships);
  const currentTeamId = useAccount((account) => account.teamId);
  const [isCreating, setIsCreating] = useState(false);

  const { runAction: selectTeam } = useAsyncAction(async ({ teamId, teamName }) => {
    onClose();
    if (teamId === currentTeamId) return;
    await switchTeam(runtime, teamId);
    showToast({ message: t('team.switcher.done', { teamName }) });
  });

  const openJoinScreen = () => {
    onClose();
    navigation.navigate('JoinTeam');
  };

  const openCreateSheet = () => {
    onClose();
    setIsCreating(true);
  };

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={t('team.switcher.title')}
        isPadded={false}
        onClose={onClose}
      >
        <View role="radiogroup">
          {memberships.map((membership) => (
            <RadioRow
              key={membership.teamId}
              leading={<Avatar name={membership.teamName} size={AVATAR_SIZE} />}
              title={membership.teamName}
              subtitle={t(`team.roles.${membership.role}`)}
              isSelected={membership.teamId === currentTeamId}
              onPress={() => selectTeam(membership)}
            />
          ))}
        </View>
        <Divider />
        <ActionRow icon="link-outline" title={t('team.join.title')} onPress={openJoinScreen} />
        <ActionRow icon="add" title={t('team.create.title')} onPress={openCreateSheet} />
      </Sheet>
      <CreateTeamSheet isVisible={isCreating} onClose={() => setIsCreating(false)} />
    </>
  );
};

const styles = StyleSheet.create({
  icon: { width: AVATAR_SIZE, textAlign: 'center' },
});

export default TeamSwitcherSheet;
