import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { darkTheme, lightTheme, radius, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../tools/hooks/useTheme';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import Icon from '../../Common/Icon';
import SectionLabel from '../../Common/SectionLabel';
import Touchable from '../../Common/Touchable';

const LAYOUTS = [
  { perPage: 1, cellSize: { width: 34, height: 48 } },
  { perPage: 2, cellSize: { width: 34, height: 22 } },
  { perPage: 4, cellSize: { width: 15, height: 22 } },
];

const LayoutPicker = ({ control }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'perPage' });

  const renderOption = ({ perPage, cellSize }) => {
    const isSelected = perPage === field.value;
    return (
      <Touchable
        key={perPage}
        role="radio"
        aria-checked={isSelected}
        aria-label={t('reports.fields.perPageOption', { count: perPage })}
        onPress={() => field.onChange(perPage)}
        style={[styles.option, isSelected && styles.selected]}
      >
        <View style={styles.paper}>
          {Array.from({ length: perPage }, (_, index) => (
            <View key={index} style={[styles.cell, cellSize]} />
          ))}
        </View>
        <AppText variant="strong" color={isSelected ? 'accent' : 'text'}>
          {perPage}
        </AppText>
        {isSelected && (
          <Icon name="checkmark-circle" size={18} color="accent" style={styles.mark} />
        )}
      </Touchable>
    );
  };

  return (
    <>
      <SectionLabel label={t('reports.fields.perPage')} />
      <View role="radiogroup" aria-label={t('reports.fields.perPage')} style={styles.options}>
        {LAYOUTS.map(renderOption)}
      </View>
    </>
  );
};

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', gap: spacing.md },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  mark: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
  // The page looks the same in both themes.
  paper: {
    width: 46,
    height: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: lightTheme.colors.surface,
    borderColor: darkTheme.colors.muted,
    borderRadius: 5,
    borderWidth: 1,
  },
  cell: { backgroundColor: darkTheme.colors.muted, borderRadius: 2 },
}));

export default LayoutPicker;
