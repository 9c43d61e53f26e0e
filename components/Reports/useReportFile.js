import { describeReportFile, fetchReportViewUrl } from '../../tools/api/reports';
import { useSession } from '../../tools/hooks/useSession';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useServerFile } from '../Common/useServerFile';

export const useReportFile = (report) => {
  const { client, services } = useSession();
  const serverFile = useServerFile(describeReportFile(report), { errorArea: 'reports' });
  const { runAction: openFile, isPending: isOpening } = useAsyncAction(
    async () => services.sharing.openUrl(await fetchReportViewUrl(client, report.id)),
    { errorArea: 'reports' },
  );

  return { ...serverFile, openFile, isOpening };
};
