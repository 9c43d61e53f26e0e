import { useTranslation } from '../../tools/hooks/useTranslation';
import Chip from '../Common/Chip';

const STATE_COLORS = { active: 'success', expired: 'warning', revoked: 'muted' };

const LinkStateChip = ({ state }) => {
  const { t } = useTranslation();

  return <Chip label={t(`sharing.states.${state}`)} color={STATE_COLORS[state]} />;
};

export default LinkStateChip;
