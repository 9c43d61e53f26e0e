import { arrangePhotos } from './reportOrder';
import { isShareableCapture } from './shareLinks';

export const MAX_REPORT_PHOTO_COUNT = 1_000;

const hasUnsentAnnotation = ({ annotation }) =>
  Boolean(annotation) && annotation.uploadState !== 'uploaded';

/**
 * Resolves a draft against projectCaptures, which are newest first. A captureIds of null stands
 * for every photo, oldest first, so that a photo joins the draft as soon as it is uploaded.
 */
export const summarizeReportDraft = (projectCaptures, { captureIds, withSections }) => {
  const capturesById = new Map(projectCaptures.map((capture) => [capture.id, capture]));
  const chosenCaptures = captureIds
    ? captureIds.map((id) => capturesById.get(id)).filter(Boolean)
    : projectCaptures.filter(({ kind }) => kind === 'photo').reverse();
  const groups = arrangePhotos(chosenCaptures.filter(isShareableCapture), { withSections });
  const photos = groups.flat();

  return {
    groups,
    photos,
    selectableCaptures: projectCaptures.filter(isShareableCapture),
    internalCaptures: chosenCaptures.filter(({ isInternal }) => isInternal),
    unsentAnnotationCount: photos.filter(hasUnsentAnnotation).length,
  };
};
