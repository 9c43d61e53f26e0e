import { STAGES } from '../../constants/stages';
import { useTranslation } from '../../tools/hooks/useTranslation';
import OptionSheet from '../Common/OptionSheet';

const StageSheet = (sheetProps) => {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('camera.stage.none') },
    ...STAGES.map((stage) => ({ value: stage, label: t(`grid.stages.${stage}`) })),
  ];

  return <OptionSheet title={t('camera.stage.title')} options={options} {...sheetProps} />;
};

export default StageSheet;
