import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import IconButton from '../../Common/IconButton';

const CaptionRow = ({ leading, trailing, text, onEdit, children }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText color="text" selectable>
          {text}
        </AppText>
        {children}
      </View>
      {onEdit && (
        <IconButton
          icon="create-outline"
          color="muted"
          label={t('capture.caption.edit')}
          onPress={onEdit}
          style={styles.trailing}
        />
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  trailing: { margin: -spacing.md, marginLeft: -spacing.sm },
});

export default CaptionRow;
