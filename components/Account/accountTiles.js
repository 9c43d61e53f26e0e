import { listMembers } from '../../tools/database/teams';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useSettings } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';
import { checklistTiles } from '../Checklists/checklistTiles';
import { exportTiles } from '../Exports/exportTiles';
import { tagTiles } from '../Tags/tagTiles';
import { trashTiles } from '../Trash/trashTiles';

const useTeamSubtitle = () => {
  const { t } = useTranslation();
  const { data: members } = useDatabaseQuery(listMembers);
  if (!members) return '';
  return members.length > 0 ? t('team.peopleCount', { count: members.length }) : t('team.tileHint');
};

const useSettingsSubtitle = () => {
  const { t } = useTranslation();
  const wifiOnly = useSettings((settings) => settings.wifiOnly);
  return wifiOnly ? t('account.wifiOnlySummary') : t('account.anyNetworkSummary');
};

export const accountTiles = [
  { route: 'Team', icon: 'people-outline', titleKey: 'team.title', useSubtitle: useTeamSubtitle },
  ...checklistTiles,
  ...tagTiles,
  ...exportTiles,
  ...trashTiles,
  {
    route: 'Settings',
    icon: 'settings-outline',
    titleKey: 'account.settings',
    useSubtitle: useSettingsSubtitle,
  },
];
