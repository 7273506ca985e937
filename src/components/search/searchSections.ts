import type { ReactNode } from 'react';
import type { Place } from '@/models/place';

export interface SearchRow {
  place: Place;
  /** Replaces the place's usual subtitle. */
  subtitle?: string;
}

export interface SearchSection {
  /** Unique in a list. */
  title: string;
  titleTrailing?: ReactNode;
  /** Shown between the title and the rows. A section with neither is omitted. */
  status?: ReactNode;
  rows: SearchRow[];
}

export type SearchListItem = { key: string; section: SearchSection } & (
  | { type: 'header' }
  | { type: 'row'; row: SearchRow; isFirst: boolean; isLast: boolean }
  | { type: 'expander' }
);

const COLLAPSED_ROW_COUNT = 4;

export function toSearchRows(places: readonly Place[]): SearchRow[] {
  return places.map((place) => ({ place }));
}

/** A long section shows its first rows and an expander, unless `isExpanded` holds for it. */
export function flattenSections(
  sections: SearchSection[],
  isExpanded: (title: string) => boolean,
): SearchListItem[] {
  const visibleSections = sections.filter(({ rows, status }) => rows.length > 0 || status);
  return visibleSections.flatMap((section) => {
    const isCollapsed = section.rows.length > COLLAPSED_ROW_COUNT + 1 && !isExpanded(section.title);
    const rows = isCollapsed ? section.rows.slice(0, COLLAPSED_ROW_COUNT) : section.rows;
    const items: SearchListItem[] = [{ type: 'header', key: section.title, section }];
    rows.forEach((row, index) => {
      const isLast = !isCollapsed && index === rows.length - 1;
      const key = `${section.title}:${index}`;
      items.push({ type: 'row', key, section, row, isFirst: index === 0, isLast });
    });
    if (isCollapsed) items.push({ type: 'expander', key: `${section.title}:expander`, section });
    return items;
  });
}
