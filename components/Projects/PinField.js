import { useEffect, useState } from 'react';

import { isAccuratePosition } from '../../tools/domain/distance';
import { formatCoordinates } from '../../tools/domain/formatCoordinates';
import { useIsScreenActive } from '../../tools/hooks/useIsScreenActive';
import { useServices } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import Card from '../Common/Card';
import ListRow from '../Common/ListRow';
import Spinner from '../Common/Spinner';

/** Sets a project's pin, {lat, lng} or null, from the phone's current position. */
const PinField = ({ value: pin, onChange }) => {
  const { t } = useTranslation();
  const { location, permissions } = useServices();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState('idle');

  useEffect(() => {
    if (status !== 'locating' || !isScreenActive) return undefined;
    return location.watchPosition((position) => {
      if (!isAccuratePosition(position)) return;
      onChange({ lat: position.lat, lng: position.lng });
      setStatus('idle');
    });
  }, [isScreenActive, location, onChange, status]);

  const startLocating = async () => {
    const permission = await permissions.requestPermission('location');
    setStatus(permission === 'granted' ? 'locating' : 'denied');
  };

  const renderRow = () => {
    if (pin) {
      return (
        <ListRow
          icon="location"
          iconColor="success"
          title={t('projects.pin.set')}
          subtitle={formatCoordinates(pin)}
          trailing={
            <Button variant="text" label={t('common.remove')} onPress={() => onChange(null)} />
          }
        />
      );
    }
    if (status === 'locating') {
      return (
        <ListRow
          leading={<Spinner />}
          title={t('projects.pin.locating')}
          subtitle={t('projects.pin.locatingHint')}
          trailing={
            <Button variant="text" label={t('common.cancel')} onPress={() => setStatus('idle')} />
          }
        />
      );
    }
    return (
      <ListRow
        icon="locate-outline"
        iconColor="accent"
        title={t('projects.pin.use')}
        subtitle={t('projects.pin.hint')}
        hasChevron={false}
        onPress={startLocating}
      />
    );
  };

  return (
    <>
      <Card>{renderRow()}</Card>
      {status === 'denied' && (
        <Banner
          message={t('projects.pin.denied')}
          actionLabel={t('projects.pin.openSettings')}
          onAction={permissions.openSystemSettings}
        />
      )}
    </>
  );
};

export default PinField;
