import { StyleSheet, View } from 'react-native';

import { contentColumn } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// Five French labels fill a phone's width at this text size.
const MAX_LABEL_MULTIPLIER = 1.3;

/** A row of labelled icon buttons, [{icon, label, ...Touchable props}]. Falsy entries are skipped. */
const Toolbar = ({ actions }) => (
  <View role="toolbar" style={styles.toolbar}>
    {actions.filter(Boolean).map(({ icon, label, ...touchableProps }) => (
      <Touchable
        key={label}
        aria-label={label}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        style={styles.action}
        {...touchableProps}
      >
        <Icon name={icon} size={24} color="body" />
        <AppText
          variant="caption"
          color="body"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_MULTIPLIER}
        >
          {label}
        </AppText>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  toolbar: { ...contentColumn, flexDirection: 'row' },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});

export default Toolbar;
