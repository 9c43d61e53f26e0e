import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { listMatchedDetails } from '../../tools/domain/searchMatches';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import CaptureBadges from '../Grid/CaptureBadges';
import CaptureImage from '../Grid/CaptureImage';
import SelectionMark from '../Grid/SelectionMark';
import { useCaptureLabel } from '../Grid/useCaptureLabel';
import HighlightedText from './HighlightedText';

export const CARD_MARGIN = spacing.md / 2;

const FIELD_ICONS = {
  tag: 'pricetag-outline',
  voiceCaption: 'mic-outline',
  area: 'map-outline',
  stage: 'hourglass-outline',
  projectName: 'home-outline',
  customerName: 'person-outline',
  customerPhone: 'call-outline',
  claimNumber: 'document-text-outline',
  lossDate: 'calendar-outline',
  notes: 'reader-outline',
};

/** It is a checkbox while isSelected is a boolean, and a button otherwise. */
const SearchResultCard = ({ capture, project, terms, isSelected, onPress, onLongPress }) => {
  const { t, formatSiteDate } = useTranslation();
  const captureLabel = useCaptureLabel(capture);
  const isSelectable = isSelected !== undefined;
  const projectTitle = project ? getProjectTitle(project) : '';
  const details = listMatchedDetails({ capture, project, terms }).map(({ field, text }) => ({
    icon: FIELD_ICONS[field],
    text: field === 'stage' ? t(`grid.stages.${text}`) : text,
  }));

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[captureLabel, ...details.map(({ text }) => text), projectTitle].join(', ')}
      onPress={() => onPress(capture)}
      onLongPress={onLongPress && (() => onLongPress(capture))}
      style={styles.card}
    >
      <CaptureImage capture={capture} style={styles.image}>
        <CaptureBadges capture={capture} />
        {isSelectable && <SelectionMark isSelected={isSelected} />}
      </CaptureImage>
      {Boolean(capture.caption) && (
        <HighlightedText
          text={capture.caption}
          terms={terms}
          variant="subtitle"
          color="text"
          numberOfLines={2}
        />
      )}
      {details.map(({ icon, text }) => (
        <View key={icon + text} style={styles.line}>
          <Icon name={icon} size={14} color="accent" style={styles.icon} />
          <HighlightedText
            text={text}
            terms={terms}
            variant="detail"
            color="body"
            numberOfLines={2}
            style={styles.shrinkingText}
          />
        </View>
      ))}
      <HighlightedText
        text={projectTitle}
        terms={terms}
        variant="detail"
        color="body"
        numberOfLines={1}
      />
      <AppText variant="detail">{formatSiteDate(capture.takenAt)}</AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, marginHorizontal: CARD_MARGIN, marginBottom: spacing.lg },
  image: { aspectRatio: 5 / 4, borderRadius: radius.md, marginBottom: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 2 },
  shrinkingText: { flexShrink: 1 },
});

export default memo(SearchResultCard);
