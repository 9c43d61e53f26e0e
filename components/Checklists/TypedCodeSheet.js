import { MAX_SCAN_VALUE_LENGTH, TYPED_SCAN_FORMAT } from '../../constants/checklists';
import { useTranslation } from '../../tools/hooks/useTranslation';
import PromptSheet from '../Common/PromptSheet';

/** onSubmit receives {value, format}, as from the scanner. */
const TypedCodeSheet = ({ item, onSubmit, ...sheetProps }) => {
  const { t } = useTranslation();

  return (
    <PromptSheet
      {...sheetProps}
      title={t('checklists.scan.type')}
      label={item.title}
      hint={t('checklists.scan.typeHint')}
      initialValue={item.scanValue}
      maxLength={MAX_SCAN_VALUE_LENGTH}
      autoCapitalize="characters"
      autoCorrect={false}
      onSubmit={(value) => onSubmit({ value, format: TYPED_SCAN_FORMAT })}
    />
  );
};

export default TypedCodeSheet;
