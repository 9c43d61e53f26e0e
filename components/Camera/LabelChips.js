import { useWindowDimensions, View } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import OverlayPill from '../Common/OverlayPill';
import Touchable from '../Common/Touchable';
import { useSheets } from '../Common/useSheets';
import AreaSheet from '../Labels/AreaSheet';
import StageSheet from '../Labels/StageSheet';

// In a narrower window, the team-only text would leave no room for the area's name.
const MIN_WIDTH_FOR_THREE_TEXTS = 360;

const PickerChip = ({ labelName, value, style, onPress }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = t(`camera.${labelName}.title`);

  return (
    <Touchable
      aria-label={value ? t(`camera.${labelName}.label`, { name: value }) : title}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <OverlayPill style={styles.chip}>
        <AppText
          variant="label"
          color={value ? 'text' : 'body'}
          numberOfLines={1}
          style={styles.shrinking}
        >
          {value || title}
        </AppText>
        <Icon name={value ? 'chevron-down' : 'add'} size={15} />
      </OverlayPill>
    </Touchable>
  );
};

/** With hasPickers false, only the team-only switch shows. */
const LabelChips = ({ projectId, labels, hasPickers, onChange }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openSheet, getSheetProps } = useSheets();
  const { width, fontScale } = useWindowDimensions();
  const { area, stage, isInternal } = labels;
  const hasPickedValue = hasPickers && Boolean(area || stage);
  const hasTeamOnlyText = !hasPickedValue || width / fontScale >= MIN_WIDTH_FOR_THREE_TEXTS;
  const teamOnlyColor = isInternal ? 'background' : 'text';

  return (
    <View style={styles.row}>
      {hasPickers && (
        <>
          <PickerChip
            labelName="area"
            value={area}
            onPress={() => openSheet('area')}
            style={styles.shrinking}
          />
          <PickerChip
            labelName="stage"
            value={stage && t(`grid.stages.${stage}`)}
            onPress={() => openSheet('stage')}
          />
        </>
      )}
      <Touchable
        role="switch"
        aria-label={t('camera.teamOnly')}
        aria-checked={isInternal}
        onPress={() => onChange({ isInternal: !isInternal })}
        style={styles.target}
      >
        <OverlayPill style={[styles.chip, isInternal && styles.teamOnly]}>
          <Icon
            name={isInternal ? 'lock-closed' : 'lock-open-outline'}
            size={16}
            color={teamOnlyColor}
          />
          {hasTeamOnlyText && (
            <AppText variant="label" color={teamOnlyColor}>
              {t('camera.teamOnly')}
            </AppText>
          )}
        </OverlayPill>
      </Touchable>
      <AreaSheet
        {...getSheetProps('area')}
        subtitle={t('camera.area.subtitle')}
        projectId={projectId}
        value={area}
        onChange={(value) => onChange({ area: value })}
      />
      <StageSheet
        {...getSheetProps('stage')}
        value={stage}
        onChange={(value) => onChange({ stage: value })}
      />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { maxWidth: '100%', flexDirection: 'row', alignSelf: 'center', gap: spacing.sm },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  teamOnly: { backgroundColor: colors.warning },
  shrinking: { flexShrink: 1 },
}));

export default LabelChips;
