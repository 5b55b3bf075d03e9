import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import type { Viewer } from '@/services/generated/api';
import { formatLocation } from './format-member';
import { formatClockTime, formatDay, formatTimeAgo } from './format-time';
import { joinDetails } from './text';

export type ViewerSection = 'today' | 'yesterday' | 'thisWeek' | 'earlier';

function getViewerSection({ viewedAt }: Viewer, now: number): ViewerSection {
  const dayCount = differenceInCalendarDays(now, new Date(viewedAt));
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return dayCount < 7 ? 'thisWeek' : 'earlier';
}

/** Puts each section's name before its first viewer. `viewers` are newest first. */
export function insertSections(viewers: Viewer[], now: number): (ViewerSection | Viewer)[] {
  const items: (ViewerSection | Viewer)[] = [];
  let currentSection: ViewerSection | undefined;
  for (const viewer of viewers) {
    const section = getViewerSection(viewer, now);
    if (section !== currentSection) items.push(section);
    currentSection = section;
    items.push(viewer);
  }
  return items;
}

/** "1 h ago · 3 km · 2 visits". Under the heading "Yesterday", the time of day replaces that word. */
export function formatViewerDetails(
  t: TFunction,
  viewer: Viewer,
  { now, hasHeading }: { now: number; hasHeading: boolean },
): string {
  function formatViewTime() {
    const section = getViewerSection(viewer, now);
    if (section === 'today') return formatTimeAgo(t, viewer.viewedAt, now);
    if (section === 'yesterday' && hasHeading) return formatClockTime(viewer.viewedAt);
    return formatDay(t, viewer.viewedAt, now);
  }
  const visits = viewer.visitCount > 1 && t('viewers.visits', { count: viewer.visitCount });
  return joinDetails(formatViewTime(), formatLocation(t, viewer.member), visits);
}
