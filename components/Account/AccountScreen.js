import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { spacing } from '../../constants/theme';
import { hasPermission } from '../../tools/domain/permissions';
import { useAccount } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { selectMembership } from '../../tools/stores/accountStore';
import AppText from '../Common/AppText';
import Avatar from '../Common/Avatar';
import Chip from '../Common/Chip';
import Screen from '../Common/Screen';
import { useIsTablet } from '../Common/useIsTablet';
import TeamSwitcherSheet from '../Team/TeamSwitcherSheet';
import AccountTile from './AccountTile';
import { accountTiles } from './accountTiles';

// In a shorter window, full-size tiles would put Settings below the tab bar.
const FULL_SIZE_MIN_HEIGHT = 700;

const AccountScreen = () => {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const isCompact = useWindowDimensions().height < FULL_SIZE_MIN_HEIGHT;
  const user = useAccount((account) => account.user);
  const { teamName, role } = useAccount(selectMembership);
  const [isSwitchingTeam, setIsSwitchingTeam] = useState(false);
  const tiles = accountTiles.filter(
    ({ permission }) => !permission || hasPermission(role, permission),
  );

  return (
    <Screen isScrollable>
      <View style={[styles.profile, isTablet && styles.tabletProfile]}>
        <Avatar name={user.displayName} size={isCompact ? 48 : 72} style={styles.avatar} />
        <AppText role="heading" variant="heading" isCentered numberOfLines={2}>
          {user.displayName || t('navigation.account')}
        </AppText>
        <AppText variant="detail" numberOfLines={1}>
          {user.email}
        </AppText>
        <Chip
          label={`${teamName} · ${t(`team.roles.${role}`)}`}
          accessibilityHint={t('team.switcher.hint')}
          trailingIcon="chevron-down"
          onPress={() => setIsSwitchingTeam(true)}
        />
      </View>
      <View style={styles.tiles}>
        {tiles.map((tile) => (
          <AccountTile key={tile.route} {...tile} isCompact={isCompact} />
        ))}
      </View>
      <TeamSwitcherSheet isVisible={isSwitchingTeam} onClose={() => setIsSwitchingTeam(false)} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg },
  tabletProfile: { paddingTop: 3 * spacing.xxl, paddingBottom: spacing.xl },
  avatar: { marginBottom: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

export default AccountScreen;
