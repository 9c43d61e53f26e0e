import { useForm } from 'react-hook-form';

import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from './Button';
import FormField from './FormField';
import OnlineButton from './OnlineButton';
import Sheet from './Sheet';
import { useAsyncAction } from './useAsyncAction';

const PromptForm = ({
  initialValue,
  submitLabel,
  onSubmit,
  onClose,
  needsNetwork = false,
  errorArea,
  ...fieldProps
}) => {
  const { t, getErrorMessage } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { text: initialValue ?? '' } });
  const SubmitButton = needsNetwork ? OnlineButton : Button;
  const { runAction, isPending, error } = useAsyncAction(
    async ({ text }) => {
      await onSubmit(fieldProps.secureTextEntry ? text : text.trim());
      onClose();
    },
    { hasErrorToast: false },
  );
  const submitForm = handleSubmit(runAction);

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
  <Sheet isVisible={isVisible} title={title} subtitle={subtitle} hasForm onClose={onClose}>
    <PromptForm onClose={onClose} {...formProps} />
  </Sheet>
);

export default PromptSheet;
