import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { LineBadgeRow } from '@/components/common/LineBadgeRow';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { CATEGORY_ICONS } from '@/constants/icons';
import { useTheme } from '@/contexts/ThemeContext';
import { describePlace } from '@/i18n/describePlace';
import { formatLineName } from '@/i18n/format';
import type { Place } from '@/models/place';
import { getLine } from '@/services/transit/lines';

interface PlaceRowProps extends Omit<ListRowProps, 'title'> {
  place: Place;
  /** Defaults to `describePlace`. */
  describe?: typeof describePlace;
  renderTitle?: (title: string) => ReactNode;
}

/** Any ListRow property overrides the one derived from `place`. */
export function PlaceRow({
  place,
  describe = describePlace,
  renderTitle,
  subtitle,
  ...rowProps
}: PlaceRowProps): ReactElement {
  const { i18n } = useTranslation();
  const { categoryColors } = useTheme();
  const summary = describe(i18n, place);
  const { title, category, lineIds } = summary;
  const subtitleText = subtitle ?? summary.subtitle;
  const lineNames = lineIds.map((lineId) => formatLineName(i18n, getLine(lineId)));
  return (
    <ListRow
      aria-label={[title, subtitleText, ...lineNames].join(', ')}
      title={renderTitle ? renderTitle(title) : title}
      subtitle={subtitleText}
      leading={<IconTile icon={CATEGORY_ICONS[category]} colorHex={categoryColors[category]} />}
      trailing={lineIds.length > 0 && <LineBadgeRow lineIds={lineIds} size="small" />}
      {...rowProps}
    />
  );
}
