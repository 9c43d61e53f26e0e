import { useEffect, useState } from 'react';

import { listTags } from '../../tools/database/tags';
import { findTagByName } from '../../tools/domain/tags';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';

const SEARCH_DEBOUNCE_MS = 200;
const NO_FILTERS = { project: null, tag: null, author: null, dates: null };

/** The chosen tag may have been renamed, merged or deleted since. */
const findCurrentTag = (tags, { id, name }) =>
  tags.find(({ ids }) => ids.includes(id)) ?? findTagByName(tags, name) ?? null;

/** The typed text, its debounced `search`, and the filters. A new requestedTag replaces them. */
export const useLibraryCriteria = (requestedTag) => {
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [appliedTag, setAppliedTag] = useState();
  const { data: tags } = useDatabaseQuery(listTags);

  const resetCriteria = (initialFilters) => {
    setText('');
    setSearch('');
    setFilters({ ...NO_FILTERS, ...initialFilters });
  };

  if (requestedTag && requestedTag !== appliedTag) {
    setAppliedTag(requestedTag);
    resetCriteria({ tag: requestedTag });
  }

  useEffect(() => {
    const timeoutId = setTimeout(() => setSearch(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  return {
    text,
    setText,
    search,
    filters: tags && filters.tag ? { ...filters, tag: findCurrentTag(tags, filters.tag) } : filters,
    setFilter: (name, value) => setFilters((current) => ({ ...current, [name]: value })),
    clearCriteria: () => resetCriteria(),
  };
};
