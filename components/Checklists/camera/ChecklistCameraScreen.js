import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { getChecklist } from '../../../tools/database/checklists';
import { useDatabaseQuery } from '../../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import CaptureCamera from '../../Camera/CaptureCamera';
import DarkTheme from '../../Common/DarkTheme';
import FallbackScreen from '../../Common/FallbackScreen';
import Screen from '../../Common/Screen';
import { useCloseScreen } from '../../Common/useCloseScreen';
import { useIsTablet } from '../../Common/useIsTablet';
import OverlayButton from './OverlayButton';
import { useItemSequence } from './useItemSequence';

const SequenceCamera = ({ checklist, onClose, ...cameraProps }) => {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const sequence = useItemSequence(checklist.items);
  const { item, isFinished } = sequence;
  const title = item?.title;
  const photoItemIds = checklist.items.filter(({ type }) => type === 'photo').map(({ id }) => id);

  useEffect(() => {
    if (isFinished) onClose();
  }, [isFinished, onClose]);

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <CaptureCamera
      {...cameraProps}
      title={title}
      subtitle={t('checklists.camera.position', {
        number: photoItemIds.indexOf(item?.id) + 1,
        totalCount: photoItemIds.length,
        name: checklist.name,
      })}
      onStart={sequence.startShot}
      onSaved={sequence.finishShot}
      onFailed={sequence.cancelShot}
      onClose={onClose}
    >
      <OverlayButton
        icon="play-skip-forward"
        label={t('checklists.camera.skip')}
        onPress={sequence.skipItem}
        style={isTablet ? styles.tabletSkip : styles.phoneSkip}
      />
    </CaptureCamera>
  );
};

/** Shoots the item with itemId, or without one each open photo item in turn. */
const ChecklistCameraScreen = ({ route }) => {
  const { projectId, checklistId, itemId, staysOpen } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const query = useDatabaseQuery(getChecklist, { checklistId });
  // The camera outlives a checklist that a teammate deletes, or it would drop a shot in progress.
  const [checklist, setChecklist] = useState(null);
  if (query.data && query.data !== checklist) setChecklist(query.data);

  if (!checklist) {
    return query.isLoading ? (
      <DarkTheme>
        <Screen />
      </DarkTheme>
    ) : (
      <FallbackScreen query={query} goneTitle={t('checklists.gone.title')} />
    );
  }

  const cameraProps = {
    projectId,
    icon: 'checkbox-outline',
    isPhotoOnly: true,
    onClose: closeScreen,
  };
  if (!itemId) return <SequenceCamera {...cameraProps} checklist={checklist} />;
  return (
    <CaptureCamera
      {...cameraProps}
      title={checklist.items.find(({ id }) => id === itemId)?.title}
      subtitle={checklist.name}
      captureFields={{ checklistItemId: itemId }}
      onSaved={staysOpen ? undefined : closeScreen}
    />
  );
};

const styles = StyleSheet.create({
  phoneSkip: { alignSelf: 'flex-start' },
  tabletSkip: { alignSelf: 'flex-end' },
});

export default ChecklistCameraScreen;
