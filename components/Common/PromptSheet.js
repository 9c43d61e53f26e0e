import { useForm, useWatch } from 'react-hook-form';

import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from './Button';
import FormField from './FormField';
import FormSheet, { useUnsavedText } from './FormSheet';
import OnlineButton from './OnlineButton';
import { useAsyncAction } from './useAsyncAction';

const PromptForm = ({
  initialValue,
  submitLabel,
  onSubmit,
  onClose,
  needsNetwork = false,
  errorArea,
  renderNotice,
  ...fieldProps
}) => {
  const { t, getErrorMessage } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { text: initialValue ?? '' },
  });
  const typedText = useWatch({ control, name: 'text' });
  const SubmitButton = needsNetwork ? OnlineButton : Button;
  const { runAction, isPending, error } = useAsyncAction(
    async ({ text }) => {
      await onSubmit(fieldProps.secureTextEntry ? text : text.trim());
      onClose();
    },
    { hasErrorToast: false },
  );
  const submitForm = handleSubmit(runAction);

  useUnsavedText(formState.isDirty);

  return (
    <>
      <FormField
        control={control}
        name="text"
        autoFocus
        isRequired
        error={error && getErrorMessage(error, errorArea)}
        onSubmitEditing={fieldProps.multiline ? undefined : submitForm}
        {...fieldProps}
      />
      {!isPending && !formState.isSubmitSuccessful && renderNotice?.(typedText)}
      <SubmitButton
        label={submitLabel ?? t('common.save')}
        isLoading={isPending}
        onPress={submitForm}
      />
    </>
  );
};

/** Asks for one text. Closes once `onSubmit` has resolved, and keeps the text if it rejects. */
const PromptSheet = ({ isVisible, title, subtitle, onClose, ...formProps }) => (
  <FormSheet isVisible={isVisible} title={title} subtitle={subtitle} onClose={onClose}>
    <PromptForm onClose={onClose} {...formProps} />
  </FormSheet>
);

export default PromptSheet;
