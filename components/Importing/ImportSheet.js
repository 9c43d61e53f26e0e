import { useTranslation } from '../../tools/hooks/useTranslation';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import Sheet from '../Common/Sheet';
import ImportProgress from './ImportProgress';
import ImportSummary from './ImportSummary';

const ImportSheet = ({ isVisible, progress, summary, error, onRetry, onClose }) => {
  const { t } = useTranslation();

  if (summary) {
    return (
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        title={t('importing.added', { count: summary.captureIds.length })}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <ImportSummary summary={summary} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('importing.title')}
      footer={error && <Button label={t('common.retry')} onPress={onRetry} />}
    >
      {error ? (
        <Banner tone="danger" message={t('importing.pickerFailed')} />
      ) : (
        <ImportProgress progress={progress} />
      )}
    </Sheet>
  );
};

export default ImportSheet;
