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

/** Every section but the last starts collapsed, so that it does not hide those below it. */
export function flattenSections(
  sections: SearchSection[],
  expandedTitles: string[],
): SearchListItem[] {
  const visibleSections = sections.filter(({ rows, status }) => rows.length > 0 || status);
  return visibleSections.flatMap((section, sectionIndex) => {
    const isCollapsed =
      section.rows.length > COLLAPSED_ROW_COUNT + 1 &&
      sectionIndex < visibleSections.length - 1 &&
      !expandedTitles.includes(section.title);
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
