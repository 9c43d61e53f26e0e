import { useTranslation } from '../../tools/hooks/useTranslation';
import Card from '../Common/Card';
import RadioRow from '../Common/RadioRow';

const RolePicker = ({ roles, value, onChange }) => {
  const { t } = useTranslation();

  return (
    <Card role="radiogroup" aria-label={t('team.role')} hasDividers>
      {roles.map((role) => (
        <RadioRow
          key={role}
          aria-label={t(`team.roles.${role}`)}
          accessibilityHint={t(`team.roleDescriptions.${role}`)}
          title={t(`team.roles.${role}`)}
          subtitle={t(`team.roleDescriptions.${role}`)}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Card>
  );
};

export default RolePicker;
