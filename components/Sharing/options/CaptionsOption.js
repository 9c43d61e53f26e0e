import { useTranslation } from '../../../tools/hooks/useTranslation';
import SwitchRow from '../../Common/SwitchRow';
import { useAsyncAction } from '../../Common/useAsyncAction';

const CaptionsOption = ({ link, needsNetwork, onChange }) => {
  const { t } = useTranslation();
  const { runAction, isPending } = useAsyncAction(onChange, { errorArea: 'sharing' });

  return (
    <SwitchRow
      title={t('sharing.captions')}
      value={link.withCaptions}
      isLoading={isPending}
      needsNetwork={needsNetwork}
      onValueChange={(withCaptions) => runAction({ withCaptions })}
    />
  );
};

export default CaptionsOption;
