import { screen } from '@testing-library/react-native';

import { findButton } from '../../support/openCamera';
import { startCapturePhone } from '../../support/startCapturePhone';

describe.each([
  { sheetName: 'area', buttonName: 'Set the area', fieldLabel: 'New area' },
  { sheetName: 'tag', buttonName: 'Add a tag', fieldLabel: 'Find or create a tag' },
])('the $sheetName sheet', ({ buttonName, fieldLabel }) => {
  let user;

  beforeEach(async () => {
    const { openScreen } = await startCapturePhone();
    ({ user } = openScreen());
    await user.press(await findButton(buttonName));
  });

  it('keeps typed text when it is closed', async () => {
    await user.paste(await screen.findByLabelText(fieldLabel), 'North slope');
    await user.press(await findButton('Close'));

    await user.press(await findButton(buttonName));

    expect(await screen.findByLabelText(fieldLabel)).toHaveDisplayValue('North slope');
  });

  it('clears text that was saved', async () => {
    await user.paste(await screen.findByLabelText(fieldLabel), 'North slope');
    await user.press(await findButton(/^(Use this area|Done)$/));

    await user.press(await findButton('North slope'));

    expect(await screen.findByLabelText(fieldLabel)).toHaveDisplayValue('');
  });
});
