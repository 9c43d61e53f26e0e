import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/theme';
import { findCapturePair } from '../../../tools/database/capturePairs';
import { useDatabaseQuery } from '../../../tools/hooks/useDatabaseQuery';
import { usePermission } from '../../../tools/hooks/usePermission';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import Card from '../../Common/Card';
import ListRow from '../../Common/ListRow';
import CaptureImage from '../../Grid/CaptureImage';
import PairPickerSheet from './PairPickerSheet';

/** Leads to a photo's before-and-after comparison, or offers the two ways to make one. */
const PairCard = ({ capture }) => {
  const navigation = useNavigation();
  const canCapture = usePermission('capture');
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { id: captureId, projectId } = capture;
  const { data: pair, isLoading } = useDatabaseQuery(findCapturePair, { captureId });

  const openCamera = () => {
    setIsPickerVisible(false);
    navigation.navigate('ProjectCamera', { projectId, beforeCaptureId: captureId });
  };

  if (pair) {
    return (
      <Card>
        <ListRow
          title={t('capture.pair.title')}
          subtitle={t('capture.pair.compare')}
          leading={
            <View style={styles.thumbnails}>
              <CaptureImage capture={pair.before} style={styles.thumbnail} />
              <CaptureImage capture={pair.after} style={styles.thumbnail} />
            </View>
          }
          onPress={() => navigation.navigate('Compare', { captureId })}
        />
      </Card>
    );
  }
  if (isLoading || !canCapture) return null;
  return (
    <>
      <Card hasDividers>
        <ListRow
          icon="camera-outline"
          title={t('camera.after.title')}
          subtitle={t('capture.pair.takeHint')}
          onPress={openCamera}
        />
        <ListRow
          icon="images-outline"
          title={t('capture.pair.pick')}
          onPress={() => setIsPickerVisible(true)}
        />
      </Card>
      <PairPickerSheet
        capture={capture}
        isVisible={isPickerVisible}
        onTakePhoto={openCamera}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.sm },
  thumbnail: { width: 44, height: 48 },
});

export default PairCard;
