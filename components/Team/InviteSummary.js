import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { hasPermission } from '../../tools/domain/permissions';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Avatar from '../Common/Avatar';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';

const InviteSummary = ({ invite: { teamName, inviterName, role } }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Avatar name={teamName} size={72} style={styles.avatar} />
        <AppText role="heading" variant="title" isCentered>
          {teamName}
        </AppText>
        {inviterName !== null && (
          <AppText color="body" isCentered>
            {t('team.received.from', { name: inviterName })}
          </AppText>
        )}
      </View>
      <Card hasDividers>
        <ListRow
          icon="person-outline"
          iconColor="accent"
          title={t(`team.roles.${role}`)}
          subtitle={t(`team.roleDescriptions.${role}`)}
        />
        {hasPermission(role, 'capture') && (
          <ListRow
            icon="images-outline"
            iconColor="accent"
            title={t('team.received.sharing')}
            subtitle={t('team.received.caution')}
          />
        )}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.sm },
  avatar: { marginBottom: spacing.sm },
});

export default InviteSummary;
