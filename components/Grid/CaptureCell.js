import { memo } from 'react';
import { StyleSheet } from 'react-native';

import Touchable from '../Common/Touchable';
import CaptureBadges from './CaptureBadges';
import CaptureImage from './CaptureImage';
import SelectionMark from './SelectionMark';
import { useCaptureLabel } from './useCaptureLabel';

/** A square thumbnail. It is a checkbox while isSelected is a boolean, and a button otherwise. */
const CaptureCell = ({ capture, isSelected, onPress, onLongPress }) => {
  const label = useCaptureLabel(capture);
  const isSelectable = isSelected !== undefined;

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress(capture)}
      onLongPress={onLongPress && (() => onLongPress(capture))}
    >
      <CaptureImage capture={capture} style={styles.image}>
        <CaptureBadges capture={capture} />
        {isSelectable && <SelectionMark isSelected={isSelected} />}
      </CaptureImage>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  image: { aspectRatio: 1 },
});

export default memo(CaptureCell);
