import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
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
  const zoomColor = isZoomOpen || zoom > 0 ? 'accent' : undefined;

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
      <View>
        <IconButton
          variant="overlay"
          icon="search-outline"
          size={24}
          aria-expanded={isZoomOpen}
          color={zoomColor}
          label={t('camera.zoom')}
          onPress={settings.toggleZoomSlider}
        />
        <View style={styles.zoomBadge}>
          <Icon name="add" size={13} color={zoomColor} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  rail: { gap: spacing.sm },
  zoomBadge: { position: 'absolute', top: 16, left: 16, pointerEvents: 'none' },
  autoBadge: { position: 'absolute', right: 8, bottom: 7, pointerEvents: 'none' },
});

export default ToolRail;
