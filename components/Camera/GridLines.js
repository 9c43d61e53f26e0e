import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../tools/hooks/useTheme';

const LINE_OFFSETS = ['33.33%', '66.67%'];

const GridLines = () => {
  const styles = useStyles();

  return (
    <View testID="grid-lines" style={StyleSheet.absoluteFill}>
      {LINE_OFFSETS.map((offset) => (
        <Fragment key={offset}>
          <View style={[styles.line, styles.vertical, { left: offset }]} />
          <View style={[styles.line, styles.horizontal, { top: offset }]} />
        </Fragment>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  line: { position: 'absolute', backgroundColor: colors.onOverlay, opacity: 0.4 },
  vertical: { width: 1, height: '100%' },
  horizontal: { width: '100%', height: 1 },
}));

export default GridLines;
