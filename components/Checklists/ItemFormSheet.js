import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ITEM_TYPES, MAX_ITEM_COUNT, MAX_TITLE_LENGTH } from '../../constants/checklists';
import { parseItemTitles } from '../../tools/domain/parseItemTitles';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import FormField from '../Common/FormField';
import FormSheet, { useUnsavedText } from '../Common/FormSheet';
import SegmentedControl from '../Common/SegmentedControl';
import { useAsyncAction } from '../Common/useAsyncAction';

const MAX_INPUT_HEIGHT = 168;
const TITLE_PREVIEW_LENGTH = 24;

const ItemForm = ({ item, maxCount, onSubmit, onClose }) => {
  const { t, getErrorMessage } = useTranslation();
  const [type, setType] = useState(item?.type ?? 'photo');
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { text: item?.title ?? '' },
  });
  const titleCount = parseItemTitles(useWatch({ control, name: 'text' })).length;
  const { runAction, isPending, error } = useAsyncAction(
    async ({ text }) => {
      await onSubmit(parseItemTitles(text).map((title) => ({ title, type })));
      onClose();
    },
    { hasErrorToast: false },
  );

  const validateText = (text) => {
    const titles = parseItemTitles(text);
    const longTitle = titles.find((title) => title.length > MAX_TITLE_LENGTH);
    if (titles.length === 0) return t('common.required');
    if (titles.length > maxCount) {
      return t('checklists.itemForm.tooMany', {
        count: titles.length - maxCount,
        limit: MAX_ITEM_COUNT,
      });
    }
    if (longTitle) {
      const start = longTitle.slice(0, TITLE_PREVIEW_LENGTH);
      return t('checklists.itemForm.tooLong', { start, limit: MAX_TITLE_LENGTH });
    }
    return true;
  };

  useUnsavedText(formState.isDirty);

  return (
    <>
      <SegmentedControl
        label={t('checklists.itemForm.type')}
        options={ITEM_TYPES.map((value) => ({ value, label: t(`checklists.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <FormField
        control={control}
        name="text"
        label={t(item ? 'checklists.itemForm.title' : 'checklists.itemForm.lines')}
        placeholder={t(`checklists.itemForm.placeholders.${type}`)}
        hint={!item && t('checklists.itemForm.hint')}
        error={error && getErrorMessage(error)}
        rules={{ validate: validateText }}
        autoFocus
        multiline
        inputStyle={styles.input}
      />
      <Button
        label={item ? t('common.done') : t('checklists.itemForm.add', { count: titleCount })}
        isLoading={isPending}
        onPress={handleSubmit(runAction)}
      />
    </>
  );
};

/** Adds items, or edits `item`. onSubmit receives [{title, type}], one for each line. */
const ItemFormSheet = ({ isVisible, ...formProps }) => {
  const { t } = useTranslation();

  return (
    <FormSheet
      isVisible={isVisible}
      title={t(formProps.item ? 'checklists.itemForm.editTitle' : 'checklists.itemForm.addTitle')}
      onClose={formProps.onClose}
    >
      <ItemForm {...formProps} />
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  input: { maxHeight: MAX_INPUT_HEIGHT },
});

export default ItemFormSheet;
