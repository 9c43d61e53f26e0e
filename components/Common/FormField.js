import { useController } from 'react-hook-form';

import { useTranslation } from '../../tools/hooks/useTranslation';
import TextField from './TextField';

/** A TextField bound to react-hook-form. Messages in `rules` are already translated. */
const FormField = ({ control, name, rules = {}, isRequired = false, error, ...textFieldProps }) => {
  const { t } = useTranslation();
  const validators =
    typeof rules.validate === 'function' ? { custom: rules.validate } : rules.validate;
  const validatePresence = (text) => !isRequired || Boolean(text?.trim()) || t('common.required');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: { ...rules, validate: { presence: validatePresence, ...validators } },
  });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message ?? error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
};

export default FormField;
