import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Avatar from '../Common/Avatar';
import Icon from '../Common/Icon';
import ListRow from '../Common/ListRow';
import { summarizeUnsentCaptures } from './unsentSummary';

const MemberRow = ({ member, isCurrentUser, onPress }) => {
  const { t, formatRelativeTime } = useTranslation();
  const { displayName: name, email, role } = member;
  const unsent = summarizeUnsentCaptures(member);

  return (
    <ListRow
      isStrong
      leading={<Avatar name={name} size={40} />}
      title={isCurrentUser ? t('team.you', { name }) : name}
      onPress={onPress}
    >
      <AppText variant="detail" numberOfLines={1}>
        {`${t(`team.roles.${role}`)} · ${email}`}
      </AppText>
      {unsent && (
        <View style={styles.unsent}>
          <Icon name="time-outline" size={18} color="warning" />
          <AppText variant="detail" color="warning" style={styles.unsentText}>
            {t('team.unsent', { count: unsent.count, time: formatRelativeTime(unsent.sinceMs) })}
          </AppText>
        </View>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  unsent: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: 2 },
  unsentText: { flex: 1 },
});

export default MemberRow;
