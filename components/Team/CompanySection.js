import { useState } from 'react';

import maxLengths from '../../constants/maxLengths.json';
import { updateTeam } from '../../tools/actions/manageTeam';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { usePermission } from '../../tools/hooks/usePermission';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import PromptSheet from '../Common/PromptSheet';
import SectionLabel from '../Common/SectionLabel';

const FIELDS = [
  {
    name: 'name',
    icon: 'business-outline',
    inputProps: { autoCapitalize: 'words' },
  },
  {
    name: 'phone',
    icon: 'call-outline',
    inputProps: { isRequired: false, inputMode: 'tel', autoComplete: 'tel' },
  },
  {
    name: 'licenceNumber',
    icon: 'ribbon-outline',
    inputProps: { isRequired: false, autoCapitalize: 'characters', autoCorrect: false },
  },
];

const CompanySection = ({ team }) => {
  const session = useSession();
  const { t } = useTranslation();
  const canManageTeam = usePermission('manageTeam');
  const { isOnline } = useConnectivity();
  const [editedField, setEditedField] = useState(null);

  return (
    <>
      <SectionLabel label={t('team.company')} />
      <Card hasDividers>
        {FIELDS.filter(({ name }) => canManageTeam || team[name]).map((field) => (
          <ListRow
            key={field.name}
            icon={field.icon}
            title={t(`team.fields.${field.name}`)}
            subtitle={team[field.name] || t('account.notSet')}
            isDisabled={canManageTeam && !isOnline}
            onPress={canManageTeam ? () => setEditedField(field) : undefined}
          />
        ))}
      </Card>
      {editedField && (
        <PromptSheet
          isVisible
          title={t('team.company')}
          label={t(`team.fields.${editedField.name}`)}
          hint={t('team.companyHint')}
          initialValue={team[editedField.name]}
          maxLength={maxLengths.PatchedTeamUpdateRequest[editedField.name]}
          needsNetwork
          onSubmit={(text) => updateTeam(session, { [editedField.name]: text })}
          onClose={() => setEditedField(null)}
          {...editedField.inputProps}
        />
      )}
    </>
  );
};

export default CompanySection;
