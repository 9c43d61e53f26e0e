import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import maxLengths from '../../constants/maxLengths.json';
import { spacing } from '../../constants/theme';
import { matchesSearch } from '../../tools/domain/searchText';
import { cleanTagName, findTagByName, isSameTagName } from '../../tools/domain/tags';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Chip from '../Common/Chip';
import ErrorBanner from '../Common/ErrorBanner';
import Sheet from '../Common/Sheet';
import TextField from '../Common/TextField';
import { useDraftStore } from '../Labels/useDraftStore';
import { useTagEditor } from './useTagEditor';

const STARTER_TAG_KEYS = ['damage', 'leak', 'repaired', 'safety', 'followUp'];
const MAX_SUGGESTION_COUNT = 12;

const ChipGroup = ({ label, children }) => (
  <View style={styles.group}>
    <AppText variant="overline">{label}</AppText>
    <View style={styles.chips}>{children}</View>
  </View>
);

/** useTagEditor, with the typed text and the tag name that it spells. */
const useTagForm = ({ captureIds, draftStore }) => {
  const { t } = useTranslation();
  const { text, setText } = useStore(draftStore);
  const editor = useTagEditor(captureIds);
  const { teamTags = [] } = editor;

  const starterNames = STARTER_TAG_KEYS.map((key) => t(`tags.starters.${key}`));
  const knownNames = [
    ...teamTags.map(({ name }) => name),
    ...starterNames.filter((name) => !findTagByName(teamTags, name)),
  ];
  const typedName = knownNames.find((name) => isSameTagName(name, text)) ?? cleanTagName(text);
  return { ...editor, text, setText, knownNames, typedName };
};

const DoneButton = ({ onClose, ...formProps }) => {
  const { t } = useTranslation();
  const { typedName, setText, addTag } = useTagForm(formProps);

  const submitAndClose = async () => {
    if (typedName && !(await addTag(typedName))) return;
    setText('');
    onClose();
  };

  return <Button label={t('common.done')} onPress={submitAndClose} />;
};

const TagForm = (formProps) => {
  const { t } = useTranslation();
  const form = useTagForm(formProps);
  if (form.error) return <ErrorBanner error={form.error} onRetry={form.retry} />;
  if (!form.teamTags) return null;

  const { appliedTags, text, knownNames, typedName, setText, addTag, removeTag } = form;
  const total = formProps.captureIds.length;
  const isNewName = Boolean(typedName) && !knownNames.includes(typedName);
  const suggestedNames = knownNames
    .filter((name) => findTagByName(appliedTags, name)?.captureCount !== total)
    .filter((name) => matchesSearch(name, text))
    .slice(0, MAX_SUGGESTION_COUNT);

  const submitName = async (name) => {
    setText('');
    if (name && !(await addTag(name))) setText(text);
  };

  return (
    <>
      <TextField
        icon="pricetag-outline"
        placeholder={t('tags.field')}
        value={text}
        onChangeText={setText}
        maxLength={maxLengths.TagReferenceRequest.name}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitName(typedName)}
      />
      {appliedTags.length > 0 && (
        <ChipGroup label={t('tags.applied', { count: total })}>
          {appliedTags.map(({ name, captureCount }) => (
            <Chip
              key={name}
              label={captureCount < total ? t('tags.partial', { name, captureCount, total }) : name}
              aria-label={t('tags.remove', { name })}
              trailingIcon="close"
              isSelected
              onPress={() => removeTag(name)}
            />
          ))}
        </ChipGroup>
      )}
      {(isNewName || suggestedNames.length > 0) && (
        <ChipGroup label={t('tags.suggestions')}>
          {suggestedNames.map((name) => (
            <Chip
              key={name}
              icon="add"
              label={name}
              aria-label={t('tags.add', { name })}
              onPress={() => submitName(name)}
            />
          ))}
          {isNewName && (
            <Chip
              icon="add"
              color="accent"
              label={t('tags.create', { name: typedName })}
              onPress={() => submitName(typedName)}
            />
          )}
        </ChipGroup>
      )}
    </>
  );
};

/** Adds tags to, and removes them from, one capture or many. Each tap is saved at once. */
const TagSheet = ({ captures, isVisible, onClose }) => {
  const { t } = useTranslation();
  const draftStore = useDraftStore();
  const formProps = { captureIds: captures.map(({ id }) => id), draftStore };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('tags.title')}
      subtitle={captures.length > 1 && t('common.photoCount', { count: captures.length })}
      footer={<DoneButton {...formProps} onClose={onClose} />}
      onClose={onClose}
    >
      <TagForm {...formProps} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  group: { gap: spacing.xs, paddingTop: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default TagSheet;
