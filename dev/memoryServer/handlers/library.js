import { getSiteDate } from '../../../tools/domain/captureTime';
import { buildSearchText, matchesSearch } from '../../../tools/domain/searchText';
import { combineTags, listCaptureTagNames } from '../../../tools/domain/tags';

export const listLibrary = ({ team, query }) => {
  const {
    search = '',
    projectId,
    tagId,
    authorId,
    takenFrom,
    takenTo,
    cursor = 0,
    limit = 50,
  } = query;
  const tags = combineTags(team.listEntities('tag'));
  const tagName = tags.find(({ ids }) => ids.includes(tagId))?.name;

  const matchesQuery = (capture) => {
    const project = team.findEntity('project', capture.projectId);
    if (!project || capture.uploadState !== 'uploaded') return false;
    const tagNames = listCaptureTagNames(capture, tags);
    const texts = [buildSearchText('capture', capture), buildSearchText('project', project)];
    return (
      (!projectId || capture.projectId === projectId) &&
      (!tagId || tagNames.includes(tagName)) &&
      (!authorId || capture.authorId === authorId) &&
      (!takenFrom || getSiteDate(capture.takenAt) >= takenFrom) &&
      (!takenTo || getSiteDate(capture.takenAt) <= takenTo) &&
      matchesSearch([...texts, ...tagNames].join(' '), search)
    );
  };

  const captures = team
    .listEntities('capture')
    .filter(matchesQuery)
    .sort((first, second) => Date.parse(second.takenAt) - Date.parse(first.takenAt));
  const endIndex = Number(cursor) + Number(limit);
  return {
    results: captures.slice(Number(cursor), endIndex),
    nextCursor: endIndex < captures.length ? String(endIndex) : null,
  };
};
