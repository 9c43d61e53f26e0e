import CaptureDetail from './CaptureDetail';
import CaptureFallback from './CaptureFallback';
import { useCaptureSequence } from './useCaptureSequence';

const CaptureScreen = ({ route: { params } }) => {
  const sequence = useCaptureSequence(params);

  return sequence.capture ? (
    <CaptureDetail sequence={sequence} initialSheet={params.initialSheet} />
  ) : (
    <CaptureFallback query={sequence} projectId={params.projectId} />
  );
};

export default CaptureScreen;
