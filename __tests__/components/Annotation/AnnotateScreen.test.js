import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MAX_SHAPE_COUNT } from '../../../constants/annotation';
import { buildLayer, createAnnotation } from '../../../dev/apiClient/annotations';
import * as annotationShapes from '../../../tools/domain/annotationShapes';
import { findButton } from '../../support/openCamera';
import { startCapturePhone } from '../../support/startCapturePhone';

// The photo is 3000 × 4000, so it fills the width at a tenth of its size, 50 points from the top.
const CANVAS_LAYOUT = { width: 300, height: 500 };
const HIDDEN = { includeHiddenElements: true };

afterEach(() => jest.restoreAllMocks());

const openEditor = async ({ shapeCount = 0 } = {}) => {
  const context = await startCapturePhone();
  if (shapeCount > 0) {
    const layer = buildLayer(context.capture);
    const shapes = Array.from({ length: shapeCount }, (_, index) => ({
      ...layer.shapes[0],
      id: String(index),
    }));
    await createAnnotation(context.team.admin, { ...context, layer: { ...layer, shapes } });
    await context.phone.finishSync();
  }
  const rendered = context.openScreen('Annotate');
  const canvas = await screen.findByRole('img', { name: 'Photo to mark up' });
  fireEvent(canvas, 'layout', { nativeEvent: { layout: CANVAS_LAYOUT } });
  await findButton('Save');
  return { ...context, ...rendered };
};

const dragArrow = () =>
  fireGestureHandler(getByGestureTestId('canvas-drag'), [
    { state: State.BEGAN, x: 30, y: 100 },
    { state: State.ACTIVE, x: 40, y: 110 },
    { x: 200, y: 300 },
    { state: State.END, x: 200, y: 300 },
  ]);

const drawAndSave = async (user) => {
  dragArrow();
  await findButton('Undo');
  await user.press(await findButton('Save'));
};

it('saves a drawn arrow in the pixels of the photo, offline', async () => {
  const { phone, user, getLocalCapture } = await openEditor();
  phone.controls.setConnectionType('none');

  await drawAndSave(user);

  await waitFor(async () =>
    expect((await getLocalCapture()).annotation.layer).toMatchObject({
      version: 1,
      width: 3000,
      height: 4000,
      shapes: [
        {
          type: 'arrow',
          points: [
            [300, 500],
            [2000, 2500],
          ],
        },
      ],
    }),
  );
});

it('lays the flattened view out at the target size divided by the pixel ratio', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const { user } = await openEditor();

  await drawAndSave(user);

  expect(await screen.findByTestId('flatten-view', HIDDEN)).toHaveStyle({
    width: 768,
    height: 1024,
  });
});

it('downloads the photo once, however long flattening takes', async () => {
  const { phone, user, getServerCapture } = await openEditor();
  await drawAndSave(user);
  await screen.findByTestId('flatten-photo', HIDDEN);
  phone.controls.advanceClock(60_000);
  await phone.finishSync();

  fireEvent(await screen.findByTestId('flatten-photo', HIDDEN), 'display');

  await waitFor(async () =>
    expect((await getServerCapture()).annotation.uploadState).toBe('uploaded'),
  );
  expect(phone.requests.filter(({ path }) => path.endsWith('variant=jpeg'))).toHaveLength(1);
});

it('asks before discarding a drawing', async () => {
  const { user } = await openEditor();
  dragArrow();
  await findButton('Undo');

  await user.press(await findButton('Cancel'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves without asking once every change is undone', async () => {
  const { user, navigation } = await openEditor();
  dragArrow();
  await user.press(await findButton('Undo'));

  await user.press(await findButton('Cancel'));

  expect(navigation.getCurrentRoute().name).not.toBe('Annotate');
});

it('names the limit when the photo is full', async () => {
  await openEditor({ shapeCount: MAX_SHAPE_COUNT });

  expect(screen.getByText(/^A photo holds 500 shapes/)).toBeVisible();
});

it('renders none of the existing shapes again while drawing', async () => {
  await openEditor({ shapeCount: MAX_SHAPE_COUNT - 1 });
  const buildOutline = jest.spyOn(annotationShapes, 'buildOutline');

  dragArrow();

  await screen.findByTestId('shape-arrow', HIDDEN);
  const renderedTypes = buildOutline.mock.calls.map(([shape]) => shape.type);
  expect(new Set(renderedTypes)).toEqual(new Set(['arrow']));
});
