import maxLengths from '../../../constants/maxLengths.json';
import { MIN_LINK_PASSWORD_LENGTH } from '../../../tools/domain/shareLinks';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import ActionSheet from '../../Common/ActionSheet';
import PromptSheet from '../../Common/PromptSheet';
import SwitchRow from '../../Common/SwitchRow';
import { useAsyncAction } from '../../Common/useAsyncAction';
import { useSheets } from '../../Common/useSheets';

const PasswordOption = ({ link, needsNetwork, onChange }) => {
  const { t } = useTranslation();
  const { openSheet, getSheetProps } = useSheets();
  const { runAction, isPending } = useAsyncAction(onChange, { errorArea: 'sharing' });

  const validateLength = (password) =>
    [...password.trim()].length >= MIN_LINK_PASSWORD_LENGTH ||
    t('sharing.password.tooShort', { count: MIN_LINK_PASSWORD_LENGTH });

  // Turning the switch off opens this menu, since one stray tap must not expose the gallery.
  const menuActions = [
    {
      label: t('sharing.password.change'),
      subtitle: t('sharing.password.changeEffect'),
      icon: 'key-outline',
      onPress: () => openSheet('prompt'),
    },
    {
      label: t('sharing.password.remove'),
      subtitle: t('sharing.password.off'),
      icon: 'lock-open-outline',
      isDanger: true,
      onPress: () => runAction({ password: null }),
    },
  ];

  return (
    <>
      <SwitchRow
        title={t('sharing.password.title')}
        subtitle={t(link.hasPassword ? 'sharing.password.on' : 'sharing.password.off')}
        value={link.hasPassword}
        isLoading={isPending}
        needsNetwork={needsNetwork}
        onValueChange={(isOn) => openSheet(isOn ? 'prompt' : 'menu')}
      />
      <ActionSheet
        {...getSheetProps('menu')}
        title={t('sharing.password.title')}
        actions={menuActions}
      />
      <PromptSheet
        {...getSheetProps('prompt')}
        title={t('sharing.password.promptTitle')}
        subtitle={t('sharing.password.promptMessage')}
        label={t('sharing.password.field')}
        hint={t('sharing.password.hint', { count: MIN_LINK_PASSWORD_LENGTH })}
        submitLabel={t('sharing.password.submit')}
        rules={{ validate: validateLength }}
        maxLength={maxLengths.ShareLinkCreateRequest.password}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        needsNetwork={needsNetwork}
        errorArea="sharing"
        onSubmit={(password) => onChange({ password })}
      />
    </>
  );
};

export default PasswordOption;
