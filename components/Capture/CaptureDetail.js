import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../../constants/theme';
import { getProject } from '../../tools/database/projects';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import IconButton from '../Common/IconButton';
import Screen from '../Common/Screen';
import CaptionCard from './CaptionCard';
import CaptureFacts from './CaptureFacts';
import CaptureLabels from './CaptureLabels';
import CaptureMenu from './CaptureMenu';
import CaptureToolbar from './CaptureToolbar';
import CommentsSheet from './comments/CommentsSheet';
import EvidenceSheet from './EvidenceSheet';
import PairCard from './pair/PairCard';
import ShareFileSheet from './ShareFileSheet';
import TeamCard from './TeamCard';
import CaptureViewer from './viewer/CaptureViewer';
import StepBar from './viewer/StepBar';

const CaptureDetail = ({ sequence, initialSheet = null }) => {
  const navigation = useNavigation();
  const { t, formatNumber } = useTranslation();
  const [visibleSheet, setVisibleSheet] = useState(initialSheet);
  const [isExpanded, setIsExpanded] = useState(false);
  const { capture, previousCapture, nextCapture, index, count, showCapture } = sequence;
  const { data: project } = useDatabaseQuery(getProject, { projectId: capture.projectId });
  const position = { number: formatNumber(index + 1), total: formatNumber(count) };

  const getSheetProps = (name) => ({
    capture,
    isVisible: visibleSheet === name,
    onClose: () => setVisibleSheet(null),
  });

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
          onPress={() => setVisibleSheet('menu')}
        />
      }
      contentStyle={styles.content}
    >
      <CaptureViewer
        sequence={sequence}
        isExpanded={isExpanded}
        onToggleExpanded={() => setIsExpanded((wasExpanded) => !wasExpanded)}
      />
      {isExpanded ? (
        <StepBar sequence={sequence} />
      ) : (
        <ScrollView key={capture.id} style={styles.details} contentContainerStyle={styles.sections}>
          <CaptionCard capture={capture} hasRecorder={false} />
          <CaptureLabels capture={capture} />
          <CaptureFacts
            capture={capture}
            project={project}
            onOpenEvidence={() => setVisibleSheet('evidence')}
          />
          {capture.kind === 'photo' && <PairCard capture={capture} />}
          <TeamCard capture={capture} onOpenComments={() => setVisibleSheet('comments')} />
        </ScrollView>
      )}
      <CaptureToolbar capture={capture} onOpenSheet={setVisibleSheet} onDeleted={leaveCapture} />
      <CaptureMenu
        {...getSheetProps('menu')}
        project={project}
        onOpenEvidence={() => setVisibleSheet('evidence')}
      />
      <CommentsSheet {...getSheetProps('comments')} />
      <EvidenceSheet {...getSheetProps('evidence')} />
      <ShareFileSheet {...getSheetProps('share')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  details: { flex: 1 },
  sections: { gap: spacing.md, padding: GUTTER },
});

export default CaptureDetail;
