import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatCoordinates } from '../../tools/domain/formatCoordinates';
import { getProjectSubtitle } from '../../tools/domain/projectDisplay';
import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Sheet from '../Common/Sheet';
import { useAsyncAction } from '../Common/useAsyncAction';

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

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('projects.menu.details')}>
      <View style={styles.fields}>
        {filledFields.map(([field, value]) => (
          <View key={field}>
            <AppText variant="detail">{t(`projects.fields.${field}`)}</AppText>
            <AppText selectable>{value}</AppText>
          </View>
        ))}
        {Boolean(project.customerPhone) && (
          <Button
            variant="outline"
            icon="call-outline"
            label={t('projects.callCustomer')}
            onPress={callCustomer}
          />
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});

export default ProjectDetailsSheet;
