import { StyleSheet } from 'react-native';

import { listCapturesByIds } from '../../../tools/database/captures';
import { useDatabaseQuery } from '../../../tools/hooks/useDatabaseQuery';
import CaptureImage from '../../Grid/CaptureImage';
import PhotoBadge from '../../Grid/PhotoBadge';

const ItemThumbnail = ({ captureIds, style }) => {
  const { data: captures } = useDatabaseQuery(listCapturesByIds, { captureIds });
  // A recycled row holds the previous item's captures until its query answers.
  const capture = captures?.find(({ id }) => captureIds.includes(id));

  return (
    <CaptureImage capture={capture} style={style}>
      {captureIds.length > 1 && (
        <PhotoBadge label={String(captureIds.length)} style={styles.count} />
      )}
    </CaptureImage>
  );
};

const styles = StyleSheet.create({
  count: { position: 'absolute', right: 2, bottom: 2 },
});

export default ItemThumbnail;
