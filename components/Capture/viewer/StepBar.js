import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import { useItemTitle } from '../../Checklists/useItemTitle';
import AppText from '../../Common/AppText';
import IconButton from '../../Common/IconButton';

/** The caption under an enlarged photo, between buttons that do what a swipe does. */
const StepBar = ({ sequence: { previousCapture, capture, nextCapture, showCapture } }) => {
  const { t, formatSiteDateTime } = useTranslation();
  const itemTitle = useItemTitle(capture);

  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-back"
        label={t('capture.viewer.previous')}
        isDisabled={!previousCapture}
        onPress={() => showCapture(previousCapture.id)}
      />
      <AppText variant="subtitle" isCentered numberOfLines={2} style={styles.caption}>
        {capture.caption || itemTitle || formatSiteDateTime(capture.takenAt)}
      </AppText>
      <IconButton
        icon="arrow-forward"
        label={t('capture.viewer.next')}
        isDisabled={!nextCapture}
        onPress={() => showCapture(nextCapture.id)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  caption: { flex: 1 },
});

export default StepBar;
