import type { Attendance } from '@pickleball/core/plans/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';

const TONES: Record<Attendance, Tone> = {
  attending: 'success',
  maybe: 'warning',
  declined: 'error',
  invited: 'neutral',
};

export function AttendanceBadge({ status }: { status: Attendance }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`plans.status_${status}`)} tone={TONES[status]} />;
}
