import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { usePermission } from '../../tools/hooks/usePermission';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useAccount, useSettings } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import Screen from '../Common/Screen';
import SectionLabel from '../Common/SectionLabel';
import SwitchRow from '../Common/SwitchRow';
import DisplaySection from './DisplaySection';
import LogoRow from './LogoRow';
import ProfileSection from './ProfileSection';
import SignOutSection from './SignOutSection';

const SettingsScreen = ({ navigation }) => {
  const { services, stores } = useRuntime();
  const { t } = useTranslation();
  const wifiOnly = useSettings((settings) => settings.wifiOnly);
  const hasTeam = useAccount((account) => account.teamId !== null);
  const canManageTeam = usePermission('manageTeam');

  return (
    <Screen title={t('account.settings')} isScrollable>
      <SectionLabel label={t('account.sections.phone')} />
      <Card hasDividers>
        <SwitchRow
          icon="wifi-outline"
          title={t('account.wifiOnly')}
          subtitle={wifiOnly ? t('account.wifiOnlyOn') : t('account.wifiOnlyOff')}
          value={wifiOnly}
          onValueChange={(value) => stores.settings.setState({ wifiOnly: value })}
        />
        {hasTeam && (
          <ListRow
            icon="server-outline"
            title={t('account.storage')}
            subtitle={t('account.storageHint')}
            onPress={() => navigation.navigate('Storage')}
          />
        )}
      </Card>
      <DisplaySection />
      {hasTeam && (
        <>
          <SectionLabel label={t('team.title')} />
          <Card hasDividers>
            {canManageTeam && <LogoRow icon="image-outline" />}
            <ListRow
              icon="archive-outline"
              title={t('account.exportAll')}
              subtitle={t('account.exportAllHint')}
              needsNetwork
              onPress={() => navigation.navigate('Exports')}
            />
          </Card>
        </>
      )}
      <ProfileSection />
      <SignOutSection />
      <Card>
        <ListRow
          icon="trash-outline"
          title={t('account.deletion.title')}
          isDanger
          needsNetwork
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <AppText variant="detail" isCentered style={styles.version}>
        {t('account.version', { version: services.appVersion })}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  version: { paddingTop: spacing.sm },
});

export default SettingsScreen;
