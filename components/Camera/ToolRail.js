import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import IconButton from '../Common/IconButton';

const FLASH_ICONS = {
  off: 'flash-off-outline',
  auto: 'flash-outline',
  on: 'flash',
  torch: 'flashlight',
};

const ToolSwitch = ({ isOn, ...buttonProps }) => (
  <IconButton
    variant="overlay"
    role="switch"
    aria-checked={isOn}
    color={isOn ? 'accent' : undefined}
    {...buttonProps}
  />
);

const ToolRail = ({ settings }) => {
  const { t } = useTranslation();
  const { flashMode, isGridOn, isWholeFrame, isZoomOpen, zoom } = settings;

  return (
    <View style={styles.rail}>
      <View>
        <IconButton
          variant="overlay"
          icon={FLASH_ICONS[flashMode]}
          color={flashMode === 'off' ? undefined : 'warning'}
          label={t(`camera.flash.${flashMode}`)}
          onPress={settings.cycleFlashMode}
        />
        {flashMode === 'auto' && (
          <View aria-hidden style={styles.autoBadge}>
            <AppText variant="overline" color="warning" allowFontScaling={false}>
              {t('camera.flash.autoBadge')}
            </AppText>
          </View>
        )}
      </View>
      <ToolSwitch
        isOn={isGridOn}
        icon={isGridOn ? 'grid' : 'grid-outline'}
        size={20}
        label={t('camera.grid')}
        onPress={settings.toggleGrid}
      />
      <ToolSwitch
        isOn={isWholeFrame}
        icon={isWholeFrame ? 'expand' : 'contract'}
        label={t('camera.wholeFrame')}
        onPress={settings.toggleWholeFrame}
      />
      <IconButton
        variant="overlay"
        icon="search"
        aria-expanded={isZoomOpen}
        color={isZoomOpen || zoom > 0 ? 'accent' : undefined}
        label={t('camera.zoom')}
        onPress={settings.toggleZoomSlider}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  rail: { gap: spacing.sm },
  autoBadge: { position: 'absolute', right: 8, bottom: 7, pointerEvents: 'none' },
});

export default ToolRail;
