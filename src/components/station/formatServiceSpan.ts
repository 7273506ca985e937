import type { TFunction } from 'i18next';
import type { ServiceSpan } from '@/models/guidance';
import { formatServiceTime } from '@/services/guidance/formatServiceTime';
import { isAllNightService } from '@/services/guidance/serviceSpans';

export function formatServiceSpan(
  t: TFunction<'station'>,
  span: ServiceSpan,
  wording: 'today' | 'span' | 'spokenSpan',
): string {
  if (isAllNightService(span)) return t('hours.allNight');
  return t(`hours.${wording}`, {
    first: formatServiceTime(span.firstMinute),
    last: formatServiceTime(span.lastMinute),
  });
}
