import type { RecordedAlert, RecordedChange } from '../record/record';
import { formatLocalTime, OUTCOME_LABELS, formatMemberName, SEVERITY_LABELS } from '../labels';
import { toPlainText, toBoldText, type Column } from './table';

const createTimeCell = (time: number | null, timezone: string) =>
  time === null ? [] : [toPlainText(formatLocalTime(time, timezone))];

export const createChangeColumns = (timezone: string): Column<RecordedChange>[] => [
  {
    title: 'From',
    width: 90,
    contentType: 'label',
    cell: ({ from }) => createTimeCell(from, timezone),
  },
  {
    title: 'Until',
    width: 90,
    contentType: 'label',
    cell: ({ to }) => createTimeCell(to, timezone),
  },
  {
    title: 'What changed',
    width: 335,
    contentType: 'wrappedText',
    cell: ({ description }) => [toPlainText(description)],
  },
];

export const createAlertColumns = (timezone: string): Column<RecordedAlert>[] => [
  {
    title: 'Started',
    width: 90,
    contentType: 'label',
    cell: ({ from, severity }) => [
      ...createTimeCell(from, timezone),
      (severity === 'urgent' ? toBoldText : toPlainText)(SEVERITY_LABELS[severity]),
    ],
  },
  {
    title: 'Ended',
    width: 90,
    contentType: 'label',
    cell: ({ to, clearedAs }) => [
      ...createTimeCell(to, timezone),
      toPlainText(OUTCOME_LABELS[clearedAs ?? 'open']),
    ],
  },
  {
    title: 'What happened',
    width: 180,
    contentType: 'wrappedText',
    cell: ({ title, message }) => [toBoldText(title), toPlainText(message)],
  },
  {
    title: 'What was done',
    width: 155,
    contentType: 'wrappedText',
    cell: ({ acknowledgedAt, by, note }) =>
      acknowledgedAt === null || note === null
        ? [toPlainText('Not acknowledged')]
        : [
            // A note of many short lines would make a row taller than the page.
            toBoldText(note.replace(/\s*\n\s*/g, ' / ')),
            toPlainText(
              `Acknowledged by ${formatMemberName(by)} on ${formatLocalTime(acknowledgedAt, timezone)}`,
            ),
          ],
  },
];
