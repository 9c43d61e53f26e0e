import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatCoordinates } from '../../tools/domain/formatCoordinates';
import { getProjectSubtitle } from '../../tools/domain/projectDisplay';
import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Card from '../Common/Card';
import Icon from '../Common/Icon';
import Sheet from '../Common/Sheet';
import { useAsyncAction } from '../Common/useAsyncAction';

const FIELD_ICONS = {
  address: 'home-outline',
  name: 'hammer-outline',
  pin: 'location-outline',
  customerName: 'person-outline',
  customerPhone: 'call-outline',
  claimNumber: 'document-text-outline',
  lossDate: 'calendar-outline',
  notes: 'reader-outline',
  createdAt: 'time-outline',
};

const ProjectDetailsSheet = ({ project, isVisible, onClose }) => {
  const { t, formatDate, formatSiteDate } = useTranslation();
  const { sharing } = useServices();
  const { runAction: callCustomer } = useAsyncAction(() =>
    sharing.openUrl(`tel:${encodeURIComponent(project.customerPhone)}`),
  );

  const valuesByField = {
    address: project.address,
    name: getProjectSubtitle(project),
    pin: project.lat !== null && formatCoordinates(project),
    customerName: project.customerName,
    customerPhone: project.customerPhone,
    claimNumber: project.claimNumber,
    lossDate: project.lossDate && formatSiteDate(project.lossDate),
    notes: project.notes,
    createdAt: formatDate(project.createdAt),
  };
  const filledFields = Object.entries(valuesByField).filter(([, value]) => value);

  const callButton = Boolean(project.customerPhone) && (
    <Button
      variant="outline"
      icon="call-outline"
      label={t('projects.callCustomer')}
      onPress={callCustomer}
    />
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('projects.menu.details')}
      footer={callButton}
      onClose={onClose}
    >
      <Card hasDividers>
        {filledFields.map(([field, value]) => (
          <View key={field} style={styles.field}>
            <Icon name={FIELD_ICONS[field]} size={20} color="muted" />
            <View style={styles.texts}>
              <AppText variant="detail">{t(`projects.fields.${field}`)}</AppText>
              <AppText selectable>{value}</AppText>
            </View>
          </View>
        ))}
      </Card>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 2,
  },
  texts: { flex: 1 },
});

export default ProjectDetailsSheet;
