import type { AxiosResponseTransformer } from 'axios';

import type { Site } from '@pennyfrost/domain/api';
import { REPORT_MEDIA_TYPES, reportFileName, type Report } from '@pennyfrost/domain/reports';
import type { TemperatureRecordForm } from '@pennyfrost/domain/schemas';
import { MINUTE } from '@pennyfrost/domain/time';

import { api } from '~common/api';
import type { DownloadedFile } from '~common/services';

interface ReportDownload {
  site: Site;
  report: Report;
  params: TemperatureRecordForm;
  onProgress: (bytes: number) => void;
  /** The file goes here rather than into the store, which holds only plain data. */
  onFile: (file: DownloadedFile) => void;
}

/** A refusal arrives as bytes too, since that is what was asked for. */
const readRefusal: AxiosResponseTransformer = (body, headers) =>
  String(headers['content-type']).includes('json')
    ? JSON.parse(new TextDecoder().decode(body))
    : body;

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    downloadReport: build.mutation<null, ReportDownload>({
      query: ({ site, report, params, onProgress }) => ({
        url: `/sites/${site.id}/reports/${report}`,
        params,
        responseType: 'arraybuffer',
        timeout: 3 * MINUTE,
        transformResponse: readRefusal,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      }),
      transformResponse(bytes: ArrayBuffer, _meta, { site, report, params, onFile }) {
        const name = reportFileName(report, site.name, params);
        onFile({ name, mimeType: REPORT_MEDIA_TYPES[report], bytes });
        return null;
      },
    }),
  }),
});

export const { useDownloadReportMutation } = reportsApi;
