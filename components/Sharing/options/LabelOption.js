import { useState } from 'react';

import maxLengths from '../../../constants/maxLengths.json';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import ListRow from '../../Common/ListRow';
import PromptSheet from '../../Common/PromptSheet';

const LabelOption = ({ link, needsNetwork, onChange }) => {
  const { t } = useTranslation();
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  return (
    <>
      <ListRow
        title={t('sharing.label.title')}
        subtitle={link.label || t('sharing.label.hint')}
        needsNetwork={needsNetwork}
        onPress={() => setIsPromptVisible(true)}
      />
      <PromptSheet
        isVisible={isPromptVisible}
        title={t('sharing.label.promptTitle')}
        label={t('sharing.label.title')}
        hint={t('sharing.label.hint')}
        placeholder={t('sharing.label.placeholder')}
        initialValue={link.label}
        isRequired={false}
        maxLength={maxLengths.ShareLinkCreateRequest.label}
        needsNetwork={needsNetwork}
        errorArea="sharing"
        onSubmit={(label) => onChange({ label })}
        onClose={() => setIsPromptVisible(false)}
      />
    </>
  );
};

export default LabelOption;
