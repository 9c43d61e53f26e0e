import { buildLayer, createAnnotation } from '../../dev/apiClient/annotations';
import { uploadCapture } from '../../dev/apiClient/captures';
import { readScene } from '../../dev/scenes/sceneFiles';
import { test as contractTest, expect } from '../support/contractFixtures';

const LAYER = buildLayer({ width: 1200, height: 1600 });

const test = contractTest.extend({
  capture: async ({ team: { member }, project }, provide) => {
    const capture = await uploadCapture(member, { projectId: project.id });
    await provide(await createAnnotation(member, { capture, layer: LAYER }));
  },
});

test('the layer comes back unchanged', ({ capture }) => {
  expect(capture.annotation.layer).toEqual(LAYER);
});

test('the rendition key is the capture’s id until the flattened copy arrives', ({ capture }) => {
  expect(capture.renditionKey).toBe(capture.id);
});

test('the flattened copy makes its id the rendition key', async ({ team: { member }, capture }) => {
  await member.api.uploadFile(`/annotations/${capture.annotation.id}/file`, readScene('kitchen'));

  await expect
    .poll(() => member.api.get(`/captures/${capture.id}`))
    .toMatchObject({ renditionKey: capture.annotation.id });
});

test('a repeated annotation does not replace a later one', async ({
  team: { member },
  capture,
}) => {
  const { annotation: laterAnnotation } = await createAnnotation(member, { capture, layer: LAYER });

  const { annotation } = await member.api.post(`/captures/${capture.id}/annotations`, {
    id: capture.annotation.id,
    layer: LAYER,
  });

  expect(annotation.id).toBe(laterAnnotation.id);
});

test('an annotation can be removed', async ({ team: { member }, capture }) => {
  const { annotation } = await member.api.delete(`/captures/${capture.id}/annotation`);

  expect(annotation).toBeNull();
});
