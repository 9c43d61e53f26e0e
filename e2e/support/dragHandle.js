import { expect } from './fixtures';

/** Drags the reorder handle named `from` to the top edge of the one named `to`. */
export const dragHandle = async (phone, { from, to }) => {
  await phone.getButton(from).hover();
  const target = await phone.getButton(to).boundingBox();
  const hapticCount = (await phone.getHapticEvents()).length;
  await phone.page.mouse.down();
  // The haptic marks the end of the long press that starts a drag.
  await expect.poll(phone.getHapticEvents).toHaveLength(hapticCount + 1);
  await phone.page.mouse.move(target.x + target.width / 2, target.y, { steps: 110 });
  await expect.poll(() => phone.getButton(to).boundingBox()).not.toEqual(target);
  await phone.page.mouse.up();
};
