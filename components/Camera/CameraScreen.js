import CaptureCamera from './CaptureCamera';

const CameraScreen = () => <CaptureCamera hasQueueBadge />;

export default CameraScreen;
