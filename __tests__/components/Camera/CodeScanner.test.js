import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import CodeScanner from '../../../components/Camera/CodeScanner';
import AppProviders from '../../../components/Common/AppProviders';
import { RuntimeContext } from '../../../tools/hooks/useRuntime';
import { startCameraPhone } from '../../support/openCamera';

let phone;

const Providers = ({ children }) => (
  <RuntimeContext value={phone.runtime}>
    <AppProviders>
      <NavigationContainer>{children}</NavigationContainer>
    </AppProviders>
  </RuntimeContext>
);

beforeEach(async () => {
  ({ phone } = await startCameraPhone());
});

const scanCodes = async (events, props) => {
  const onScan = jest.fn();
  render(<CodeScanner onScan={onScan} {...props} />, { wrapper: Providers });
  const cameraView = await screen.findByTestId('camera-view');
  events.forEach((event) => fireEvent(cameraView, 'barcodeScanned', { type: 'qr', ...event }));
  return onScan.mock.calls.flat();
};

it('reports only the first code', async () => {
  const scans = await scanCodes([{ data: 'PANEL-4' }, { data: 'PANEL-4' }, { data: 'PANEL-5' }]);

  expect(scans).toEqual([{ value: 'PANEL-4', format: 'qr' }]);
});

it('reports each different code once when continuous', async () => {
  const scans = await scanCodes([{ data: 'A' }, { data: 'B' }, { data: 'A' }], {
    isContinuous: true,
  });

  expect(scans).toMatchObject([{ value: 'A' }, { value: 'B' }]);
});

it('prefers the raw value to the display text', async () => {
  const scans = await scanCodes([{ data: 'Office', raw: 'WIFI:S:Office;;' }]);

  expect(scans).toMatchObject([{ value: 'WIFI:S:Office;;' }]);
});
