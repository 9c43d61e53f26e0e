import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, contentColumn, spacing } from '../../constants/theme';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { useTranslation } from '../../tools/hooks/useTranslation';
import IconButton from '../Common/IconButton';
import Screen from '../Common/Screen';
import { useSheets } from '../Common/useSheets';
import { useVoiceRecorder } from '../Voice/useVoiceRecorder';
import CaptionCard from './CaptionCard';
import CaptureFacts from './CaptureFacts';
import CaptureLabels from './CaptureLabels';
import CaptureMenu from './CaptureMenu';
import CaptureToolbar from './CaptureToolbar';
import CommentsSheet from './comments/CommentsSheet';
import EvidenceSheet from './EvidenceSheet';
import MoveCaptureSheet from './MoveCaptureSheet';
import PairCard from './pair/PairCard';
import ShareFileSheet from './ShareFileSheet';
import TeamCard from './TeamCard';
import CaptureViewer from './viewer/CaptureViewer';
import StepBar from './viewer/StepBar';

const CaptureDetail = ({ sequence, initialSheet = null }) => {
  const navigation = useNavigation();
  const { t, formatNumber } = useTranslation();
  const { openSheet, getSheetProps } = useSheets(initialSheet);
  const [isExpanded, setIsExpanded] = useState(false);
  const { capture, previousCapture, nextCapture, project, index, count, showCapture } = sequence;
  const recorder = useVoiceRecorder(capture.id);
  const position = { number: formatNumber(index + 1), total: formatNumber(count) };

  const leaveCapture = () => {
    const adjacentCapture = nextCapture ?? previousCapture;
    if (adjacentCapture) showCapture(adjacentCapture.id);
    else navigation.goBack();
  };

  return (
    <Screen
      title={project ? getProjectTitle(project) : ''}
      subtitle={count > 1 ? t('capture.position', position) : undefined}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.more')}
          onPress={() => openSheet('menu')}
        />
      }
      isFullWidth
      contentStyle={styles.content}
    >
      <CaptureViewer
        sequence={sequence}
        isExpanded={isExpanded}
        isRecording={recorder.isRecording}
        onToggleExpanded={() => setIsExpanded((wasExpanded) => !wasExpanded)}
      />
      {isExpanded ? (
        <StepBar sequence={sequence} />
      ) : (
        <ScrollView key={capture.id} style={styles.details} contentContainerStyle={styles.sections}>
          <CaptionCard capture={capture} isRecording={recorder.isRecording} />
          <CaptureLabels capture={capture} />
          <CaptureFacts
            capture={capture}
            project={project}
            onOpenEvidence={() => openSheet('evidence')}
          />
          {capture.kind === 'photo' && <PairCard capture={capture} />}
          <TeamCard capture={capture} onOpenComments={() => openSheet('comments')} />
        </ScrollView>
      )}
      <CaptureToolbar
        capture={capture}
        recorder={recorder}
        onOpenSheet={openSheet}
        onDeleted={leaveCapture}
      />
      <CaptureMenu
        {...getSheetProps('menu')}
        capture={capture}
        project={project}
        onOpenSheet={openSheet}
      />
      <MoveCaptureSheet {...getSheetProps('move')} capture={capture} />
      <CommentsSheet {...getSheetProps('comments')} capture={capture} />
      <EvidenceSheet {...getSheetProps('evidence')} capture={capture} />
      <ShareFileSheet {...getSheetProps('share')} capture={capture} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  // In a short window, the viewer shrinks to leave minHeight.
  details: { flex: 1, minHeight: 128 },
  sections: { ...contentColumn, gap: spacing.md, padding: GUTTER },
});

export default CaptureDetail;
