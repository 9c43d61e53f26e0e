import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ANNOTATION_COLORS } from '../../constants/annotation';
import { GUTTER, TOUCH_TARGET, radius, spacing } from '../../constants/theme';
import { selectSelectedShape, setColor, setTool } from '../../tools/domain/annotationEditor';
import { createThemedStyles } from '../../tools/hooks/useTheme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { CONTROL_COLUMN_STYLE } from '../Camera/controlColumnStyle';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';

const ICONS_BY_TOOL = {
  arrow: 'arrow-forward',
  circle: 'ellipse-outline',
  rectangle: 'square-outline',
  freehand: 'pencil',
  text: 'text',
};

const EditorPalette = ({ editor }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const currentTool = useStore(editor, (state) => state.tool);
  const currentColor = useStore(editor, (state) => (selectSelectedShape(state) ?? state).color);

  return (
    <View style={[styles.palette, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View role="radiogroup" aria-label={t('annotation.color')} style={styles.colors}>
        {Object.entries(ANNOTATION_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`annotation.colors.${name}`)}
            aria-checked={color === currentColor}
            onPress={() => editor.runTransition(setColor, color)}
            style={styles.colorTarget}
          >
            <View style={[styles.ring, color === currentColor && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </Touchable>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('annotation.tool')} style={styles.tools}>
        {Object.entries(ICONS_BY_TOOL).map(([tool, icon]) => {
          const isSelected = tool === currentTool;
          const color = isSelected ? 'accent' : 'body';
          return (
            <Touchable
              key={tool}
              role="radio"
              aria-label={t(`annotation.tools.${tool}`)}
              aria-checked={isSelected}
              onPress={() => editor.runTransition(setTool, tool)}
              style={[styles.tool, isSelected && styles.selectedTool]}
            >
              <Icon name={icon} size={24} color={color} />
              <AppText variant="caption" color={color} numberOfLines={1} style={styles.toolLabel}>
                {t(`annotation.tools.${tool}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  palette: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
  colors: { ...CONTROL_COLUMN_STYLE, flexDirection: 'row' },
  colorTarget: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 3, borderColor: 'transparent', borderRadius: radius.pill, borderWidth: 2 },
  selectedRing: { borderColor: colors.text },
  swatch: {
    width: 32,
    height: 32,
    borderColor: colors.inactive,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  tools: { ...CONTROL_COLUMN_STYLE, flexDirection: 'row', gap: spacing.xs },
  tool: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderColor: 'transparent',
    borderRadius: radius.md,
    borderWidth: 1,
  },
  selectedTool: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  toolLabel: { fontWeight: '600' },
}));

export default EditorPalette;
