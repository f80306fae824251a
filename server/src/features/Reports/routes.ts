import { REPORT_MEDIA_TYPES, reportFileName, type Report } from '@pennyfrost/domain/reports';
import { reportForm, temperatureRecordForm } from '@pennyfrost/domain/schemas';
import { localDate, type DateRange } from '@pennyfrost/domain/time';

import { onSite, type SiteMember } from '~server/common/guards';
import { fieldRefusal, route } from '~server/common/http';
import type { InputSchema } from '~server/common/http/validate';
import type { Services } from '~server/common/services';
import { readSiteEnergy } from '~server/features/Usage';

import { renderCostsCsv } from './csv/costsCsv';
import { renderTemperatureCsv } from './csv/temperatureCsv';
import { renderTemperaturePdf } from './pdf/temperaturePdf';
import { readRecord } from './record/readRecord';
import { streamChunks, type Chunks } from './streamChunks';

const createReportRoute = <Query extends DateRange>(
  report: Report,
  summary: string,
  schema: InputSchema<Query>,
  renderReport: (services: Services, site: SiteMember, query: Query) => Promise<Chunks>,
) =>
  route({
    method: 'get',
    path: `/sites/:id/reports/${report}`,
    summary,
    access: onSite('view'),
    query: schema,
    file: REPORT_MEDIA_TYPES[report],
    async handle({ services, caller, query, response }) {
      const today = localDate(services.clock.now(), caller.timezone);
      if (query.from > today)
        throw fieldRefusal('invalid', 'from', 'The first date is in the future.');
      await services.rateLimits.spend('reportsPerUser', caller.userId);

      const site = await services.database.models.Site.findByPk(caller.siteId);
      const covered = { ...query, to: query.to < today ? query.to : today };
      const chunks = await renderReport(services, caller, covered);
      await streamChunks(
        response.attachment(reportFileName(report, site?.name ?? '', covered)),
        chunks,
      );
    },
  });

export const reportRoutes = [
  createReportRoute(
    'temperature.pdf',
    'The temperature record, for printing',
    temperatureRecordForm,
    (...args) => readRecord(...args).then(renderTemperaturePdf),
  ),
  createReportRoute(
    'temperature.csv',
    'The temperature record, for a spreadsheet',
    temperatureRecordForm,
    (...args) => readRecord(...args).then(renderTemperatureCsv),
  ),
  createReportRoute(
    'costs.csv',
    'Costs by day and appliance',
    reportForm,
    async (services, site, range) =>
      renderCostsCsv(await readSiteEnergy(services, site, range), range),
  ),
];
