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

// In a narrower window, the team-only text would leave no room for the area's.
const MIN_WIDTH_WITH_TITLES = 300;
const MIN_WIDTH_WITH_VALUES = 360;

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

/** While off, it looks like an unset PickerChip, so that its text is not taken for the state. */
const TeamOnlyChip = ({ isOn, hasText, onPress }) => {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Touchable
      role="switch"
      aria-label={t('camera.teamOnly')}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.target}
    >
      <OverlayPill style={[styles.chip, isOn && styles.teamOnly]}>
        {isOn && <Icon name="lock-closed" size={15} color="background" />}
        {hasText && (
          <AppText variant="label" color={isOn ? 'background' : 'body'}>
            {t('camera.teamOnly')}
          </AppText>
        )}
        {!isOn && <Icon name={hasText ? 'add' : 'lock-open-outline'} size={15} />}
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
  const minWidth = area || stage ? MIN_WIDTH_WITH_VALUES : MIN_WIDTH_WITH_TITLES;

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
      <TeamOnlyChip
        isOn={isInternal}
        hasText={!hasPickers || width / fontScale >= minWidth}
        onPress={() => onChange({ isInternal: !isInternal })}
      />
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
  row: { maxWidth: '100%', flexDirection: 'row', alignSelf: 'center', gap: spacing.xs + 2 },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
  },
  teamOnly: { backgroundColor: colors.warning },
  shrinking: { flexShrink: 1 },
}));

export default LabelChips;
