import CaptureCamera from './CaptureCamera';

const CameraScreen = () => <CaptureCamera />;

export default CameraScreen;
