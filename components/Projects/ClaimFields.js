import { useState } from 'react';
import { useController } from 'react-hook-form';

import { PROJECT_MAX_LENGTHS } from '../../tools/domain/projectForm';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import CalendarSheet from '../Common/CalendarSheet';
import Card from '../Common/Card';
import FormField from '../Common/FormField';
import ListRow from '../Common/ListRow';
import SectionLabel from '../Common/SectionLabel';

/** The optional customer and insurance fields of the project form. */
const ClaimFields = ({ control }) => {
  const { t, formatSiteDate } = useTranslation();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const {
    field: { value: lossDate, onChange: setLossDate },
  } = useController({ control, name: 'lossDate' });

  const clearLossDate = () => {
    setLossDate(null);
    setIsCalendarVisible(false);
  };

  return (
    <>
      <SectionLabel label={t('projects.form.claimSection')} />
      <FormField
        control={control}
        name="customerName"
        label={t('projects.fields.customerName')}
        autoCapitalize="words"
        maxLength={PROJECT_MAX_LENGTHS.customerName}
      />
      <FormField
        control={control}
        name="customerPhone"
        label={t('projects.fields.customerPhone')}
        inputMode="tel"
        maxLength={PROJECT_MAX_LENGTHS.customerPhone}
      />
      <FormField
        control={control}
        name="claimNumber"
        label={t('projects.fields.claimNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={PROJECT_MAX_LENGTHS.claimNumber}
      />
      <Card>
        <ListRow
          icon="calendar-outline"
          title={t('projects.fields.lossDate')}
          value={lossDate && formatSiteDate(lossDate)}
          onPress={() => setIsCalendarVisible(true)}
        />
      </Card>
      <FormField
        control={control}
        name="notes"
        label={t('projects.fields.notes')}
        hint={t('projects.form.notesHint')}
        multiline
        maxLength={PROJECT_MAX_LENGTHS.notes}
      />
      <CalendarSheet
        isVisible={isCalendarVisible}
        onClose={() => setIsCalendarVisible(false)}
        title={t('projects.fields.lossDate')}
        value={lossDate}
        onChange={setLossDate}
        footer={
          lossDate && (
            <Button
              variant="outline"
              label={t('projects.form.clearDate')}
              onPress={clearLossDate}
            />
          )
        }
      />
    </>
  );
};

export default ClaimFields;
