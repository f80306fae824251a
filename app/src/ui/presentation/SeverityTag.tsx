import { t } from '~common/translations';

import { IconText } from './IconText';
import { Tag } from './Tag';

export const severityIcons = {
  info: 'information',
  warning: 'alert',
  urgent: 'alert-octagon',
  cleared: 'check-circle',
} as const;

interface SeverityTagProps {
  severity: keyof typeof severityIcons;
  /** Replaces the severity's own word. */
  label?: string;
  filled?: boolean;
}

export function SeverityTag({ severity, label, filled }: SeverityTagProps) {
  const text = label ?? t(`severity.${severity}`);
  const icon = severityIcons[severity];
  return filled ? (
    <Tag fill={severity} icon={icon} label={text} />
  ) : (
    <IconText icon={icon} text={text} tone={severity} variant="label" />
  );
}
