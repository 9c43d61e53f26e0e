import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import OverlayPill from '../Common/OverlayPill';

const TitlePill = ({ icon, title, subtitle, ...pillProps }) => (
  <OverlayPill style={styles.pill} {...pillProps}>
    {icon && <Icon name={icon} size={20} color="accent" />}
    <View style={styles.texts}>
      <AppText variant="strong" numberOfLines={pillProps.onPress ? 1 : 2}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="detail" color="body" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </View>
    {pillProps.onPress && <Icon name="chevron-down" size={18} />}
  </OverlayPill>
);

const styles = StyleSheet.create({
  pill: { flex: 1, minHeight: CONTROL_HEIGHT },
  texts: { flex: 1, paddingVertical: spacing.xs },
});

export default TitlePill;
