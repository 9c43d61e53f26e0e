import { useController } from 'react-hook-form';

import { countProjectChecklists } from '../../../tools/database/fileJobInputs';
import { getTeam } from '../../../tools/database/teams';
import { useDatabaseQuery } from '../../../tools/hooks/useDatabaseQuery';
import { usePermission } from '../../../tools/hooks/usePermission';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import LogoRow from '../../Account/LogoRow';
import Card from '../../Common/Card';
import SwitchRow from '../../Common/SwitchRow';

const OptionRow = ({ control, name, isDisabled = false, ...rowProps }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name });

  return (
    <SwitchRow
      title={t(`reports.fields.${name}`)}
      value={field.value && !isDisabled}
      isDisabled={isDisabled}
      onValueChange={field.onChange}
      {...rowProps}
    />
  );
};

const ReportOptions = ({ control, projectId, photos }) => {
  const { t } = useTranslation();
  const canManageTeam = usePermission('manageTeam');
  const { data: team } = useDatabaseQuery(getTeam);
  const { data: checklistCount } = useDatabaseQuery(countProjectChecklists, { projectId });
  const isLogoMissing = Boolean(team) && !team.logoId;
  const hasSections = photos.some(({ area, stage }) => area || stage);

  return (
    <Card hasDividers>
      <OptionRow control={control} name="withCaptions" />
      {isLogoMissing && canManageTeam ? (
        <LogoRow />
      ) : (
        <OptionRow
          control={control}
          name="withLogo"
          subtitle={isLogoMissing ? t('reports.fields.noLogo') : undefined}
          isDisabled={isLogoMissing}
        />
      )}
      {hasSections && <OptionRow control={control} name="withSections" />}
      <OptionRow control={control} name="withStamp" subtitle={t('reports.fields.stampHint')} />
      {checklistCount > 0 && <OptionRow control={control} name="withChecklists" />}
    </Card>
  );
};

export default ReportOptions;
