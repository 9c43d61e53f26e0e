import { useState } from 'react';

import { isRefusalError } from '../../tools/api/errors';
import { parseJoinToken } from '../../tools/domain/accountInput';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import CodeScanner from '../Common/CodeScanner';
import DarkTheme from '../Common/DarkTheme';
import ErrorBanner from '../Common/ErrorBanner';
import Screen from '../Common/Screen';
import Spinner from '../Common/Spinner';
import { useJoinTeam } from './useJoinTeam';

const BARCODE_TYPES = ['qr'];

const ScanJoinLinkScreen = () => {
  const { t } = useTranslation();
  const { runAction: joinWithToken, isPending, error } = useJoinTeam();
  const [lastScan, setLastScan] = useState(null);

  const handleScan = ({ value }) => {
    const token = parseJoinToken(value);
    setLastScan({ token });
    if (token) joinWithToken(token);
  };

  const renderStatus = () => {
    if (!lastScan.token) return <Banner message={t('team.scan.notJoinLink')} />;
    if (isPending) return <Spinner size="large" />;
    const retryJoin = () => joinWithToken(lastScan.token);
    return (
      <ErrorBanner
        error={error}
        area="team.join"
        onRetry={isRefusalError(error) ? undefined : retryJoin}
      />
    );
  };

  return (
    <DarkTheme>
      <Screen title={t('team.scan.title')} footer={lastScan && renderStatus()}>
        <CodeScanner barcodeTypes={BARCODE_TYPES} hint={t('team.scan.hint')} onScan={handleScan} />
      </Screen>
    </DarkTheme>
  );
};

export default ScanJoinLinkScreen;
