import { useState } from 'react';

import type { Report } from '@pennyfrost/domain/reports';
import type { TemperatureRecordForm } from '@pennyfrost/domain/schemas';

import type { DownloadedFile } from '~common/services';
import { useSite } from '~features/CurrentSite';
import { useDownloadReportMutation } from '~features/Reports';
import { useServices } from '~ui/hooks';

/** Fetches one of the current site's reports, and hands it to the share sheet or the browser. */
export function useReportSharing() {
  const site = useSite();
  const { files } = useServices();
  const [download] = useDownloadReportMutation();
  const [bytesSoFar, onProgress] = useState(0);

  async function share(report: Report, params: TemperatureRecordForm) {
    onProgress(0);
    const file = await new Promise<DownloadedFile>((onFile, onFailure) => {
      download({ site, report, params, onProgress, onFile }).unwrap().catch(onFailure);
    });
    await files.share(file);
  }

  return { share, bytesSoFar };
}
