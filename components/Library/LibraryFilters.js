import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { listMembers } from '../../tools/database/teams';
import { getProjectTitle } from '../../tools/domain/projectDisplay';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Avatar from '../Common/Avatar';
import Chip from '../Common/Chip';
import ChipRow from '../Common/ChipRow';
import OptionSheet from '../Common/OptionSheet';
import SegmentedControl from '../Common/SegmentedControl';
import { useSheets } from '../Common/useSheets';
import ProjectPickerSheet from '../Projects/ProjectPickerSheet';
import TagPickerSheet from '../Tags/TagPickerSheet';
import DateFilterSheet from './DateFilterSheet';
import { formatDateFilter } from './formatDateFilter';

const PROJECT_STATUSES = ['active', 'archived'];

/** A chip for each filter. A tap opens its picker, or clears it when it is set. */
const LibraryFilters = ({ filters, onChange }) => {
  const translator = useTranslation();
  const { t } = translator;
  const { openSheet, getSheetProps } = useSheets();
  const [projectStatus, setProjectStatus] = useState('active');
  const { data: members = [] } = useDatabaseQuery(listMembers);

  const formatFilter = (name, value) =>
    name === 'dates' ? formatDateFilter(value, translator) : value.name;

  const renderChip = ([name, value]) =>
    value ? (
      <Chip
        key={name}
        label={formatFilter(name, value)}
        aria-label={t('library.clearFilter', { name: formatFilter(name, value) })}
        trailingIcon="close"
        isSelected
        onPress={() => onChange(name, null)}
        style={styles.chip}
      />
    ) : (
      <Chip
        key={name}
        label={t(`library.filters.${name}`)}
        trailingIcon="chevron-down"
        onPress={() => openSheet(name)}
      />
    );

  // On a narrow phone a set filter must not hide off screen: it comes first, and the key scrolls back.
  const activeEntries = Object.entries(filters).filter(([, value]) => value);
  const inactiveEntries = Object.entries(filters).filter(([, value]) => !value);

  return (
    <>
      <ChipRow key={activeEntries.length}>
        {[...activeEntries, ...inactiveEntries].map(renderChip)}
      </ChipRow>
      <ProjectPickerSheet
        {...getSheetProps('project')}
        title={t('library.filters.project')}
        status={projectStatus}
        footer={
          <SegmentedControl
            label={t('library.filters.project')}
            options={PROJECT_STATUSES.map((value) => ({
              value,
              label: t(`library.projectStatuses.${value}`),
            }))}
            value={projectStatus}
            onChange={setProjectStatus}
          />
        }
        onSelect={(project) =>
          onChange('project', { id: project.id, name: getProjectTitle(project) })
        }
      />
      <TagPickerSheet
        {...getSheetProps('tag')}
        title={t('library.filters.tag')}
        onSelect={(tag) => onChange('tag', tag)}
      />
      <OptionSheet
        {...getSheetProps('author')}
        title={t('library.filters.author')}
        options={members.map(({ userId, displayName }) => ({
          value: userId,
          label: displayName,
          leading: <Avatar name={displayName} />,
        }))}
        onChange={(id) =>
          onChange('author', { id, name: members.find(({ userId }) => userId === id).displayName })
        }
      />
      <DateFilterSheet
        {...getSheetProps('dates')}
        title={t('library.filters.dates')}
        onSelect={(dates) => onChange('dates', dates)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  chip: { maxWidth: 200 },
});

export default LibraryFilters;
