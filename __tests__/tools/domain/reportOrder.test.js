import { arrangePhotos, moveGroup } from '../../../tools/domain/reportOrder';

const buildPhoto = (id, fields) => ({ id, area: '', stage: null, ...fields });

const arrangeIds = (photos, withSections = true) =>
  arrangePhotos(photos, { withSections }).map((group) => group.map(({ id }) => id).join('+'));

const ROOF = { area: 'Roof' };
const ATTIC = { area: 'Attic' };

describe('arrangePhotos', () => {
  const mixedPhotos = [
    buildPhoto('a', ROOF),
    buildPhoto('b', ATTIC),
    buildPhoto('c', { area: 'roof' }),
  ];

  it('gathers each area at its first photo', () => {
    expect(arrangeIds(mixedPhotos)).toEqual(['a', 'c', 'b']);
  });

  it('keeps the given order without sections', () => {
    expect(arrangeIds(mixedPhotos, false)).toEqual(['a', 'b', 'c']);
  });

  it('puts photos with no area last', () => {
    expect(arrangeIds([buildPhoto('a'), buildPhoto('b', ROOF)])).toEqual(['b', 'a']);
  });

  it('orders an area by stage', () => {
    const photos = ['after', 'before', 'during'].map((stage) => buildPhoto(stage, { stage }));

    expect(arrangeIds(photos)).toEqual(['before', 'during', 'after']);
  });

  it('pairs an after photo with its before photo', () => {
    const photos = [buildPhoto('a', { beforeCaptureId: 'c' }), buildPhoto('b'), buildPhoto('c')];

    expect(arrangeIds(photos, false)).toEqual(['c+a', 'b']);
  });

  it('puts a before photo in only one pair', () => {
    const afterPhotos = ['b', 'c'].map((id) => buildPhoto(id, { beforeCaptureId: 'a' }));

    expect(arrangeIds([buildPhoto('a'), ...afterPhotos], false)).toEqual(['a+b', 'c']);
  });
});

describe('moveGroup', () => {
  const groups = [[buildPhoto('a', ROOF)], [buildPhoto('b', ROOF)], [buildPhoto('c', ATTIC)]];

  it('keeps sections for a move inside one', () => {
    expect(moveGroup(groups, { fromIndex: 1, toIndex: 0, withSections: true })).toEqual({
      captureIds: ['b', 'a', 'c'],
      withSections: true,
    });
  });

  it('turns sections off for a move into another one', () => {
    expect(moveGroup(groups, { fromIndex: 2, toIndex: 1, withSections: true })).toEqual({
      captureIds: ['a', 'c', 'b'],
      withSections: false,
    });
  });
});
