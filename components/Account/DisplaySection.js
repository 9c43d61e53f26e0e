import { useState } from 'react';

import { useRuntime } from '../../tools/hooks/useRuntime';
import { useSettings } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { LANGUAGE_NAMES } from '../../tools/i18n/languages';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import OptionSheet from '../Common/OptionSheet';

const OptionSettingRow = ({ name, icon, title, options }) => {
  const { stores } = useRuntime();
  const value = useSettings((settings) => settings[name]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value).label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={value}
        onChange={(nextValue) => stores.settings.setState({ [name]: nextValue })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

const DisplaySection = () => {
  const { t } = useTranslation();
  const systemOption = { value: 'system', label: t('account.followPhone') };
  const languageOptions = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
    value,
    label,
  }));
  const themeOptions = [
    { value: 'dark', label: t('account.themes.dark') },
    { value: 'light', label: t('account.themes.light'), subtitle: t('account.themes.lightHint') },
    systemOption,
  ];

  return (
    <Card hasDividers>
      <OptionSettingRow
        name="language"
        icon="language-outline"
        title={t('account.language')}
        options={[systemOption, ...languageOptions]}
      />
      <OptionSettingRow
        name="theme"
        icon="contrast-outline"
        title={t('account.theme')}
        options={themeOptions}
      />
    </Card>
  );
};

export default DisplaySection;
