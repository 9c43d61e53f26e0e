import { useState } from 'react';

import { isRefusalError } from '../../tools/api/errors';
import { parseJoinToken } from '../../tools/domain/accountInput';
import { useTranslation } from '../../tools/hooks/useTranslation';
import CodeScanner from '../Camera/CodeScanner';
import Banner from '../Common/Banner';
import ErrorBanner from '../Common/ErrorBanner';
import Spinner from '../Common/Spinner';
import { useJoinTeam } from './useJoinTeam';

const BARCODE_TYPES = ['qr'];

const ScanJoinLinkScreen = ({ navigation }) => {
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
    <CodeScanner
      title={t('team.scan.title')}
      hint={t('team.scan.hint')}
      barcodeTypes={BARCODE_TYPES}
      isContinuous
      onScan={handleScan}
      onClose={() => navigation.goBack()}
    >
      {lastScan && renderStatus()}
    </CodeScanner>
  );
};

export default ScanJoinLinkScreen;
