import { act, renderHook } from '@testing-library/react-native';

import { useCameraDevice } from '../../../components/Camera/useCameraDevice';
import { RuntimeContext } from '../../../tools/hooks/useRuntime';
import { startMemberPhone } from '../../support/startMemberPhone';

it('recovers the file of a recording that the camera rejects', async () => {
  const { phone } = await startMemberPhone();
  const uri = await phone.controls.writeCameraFile({ extension: 'mov' });
  const { result } = renderHook(() => useCameraDevice({ isScreenActive: true }), {
    wrapper: (props) => <RuntimeContext value={phone.runtime} {...props} />,
  });
  act(() =>
    result.current.setCamera({ recordAsync: () => Promise.reject(new Error('Interrupted')) }),
  );

  const file = await act(() => result.current.recordVideo());

  expect(file.uri).toBe(uri);
});
