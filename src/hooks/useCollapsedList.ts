import { useState } from 'react';

import { useTranslation } from '@/localization/useTranslation';

const MAX_UNCOLLAPSED_COUNT = 5;
const COLLAPSED_COUNT = 3;

interface CollapsedList<Item> {
  visibleItems: Item[];
  /** The props of a control that shows the rest, or null if nothing is hidden. */
  expandButton: { label: string; onPress: () => void } | null;
}

/** Shortens a long list that would otherwise push the content below it off the screen. */
export function useCollapsedList<Item>(items: Item[]): CollapsedList<Item> {
  const t = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || items.length <= MAX_UNCOLLAPSED_COUNT)
    return { visibleItems: items, expandButton: null };

  return {
    visibleItems: items.slice(0, COLLAPSED_COUNT),
    expandButton: {
      label: t('common.list.showMore', { more: items.length - COLLAPSED_COUNT }),
      onPress: () => setIsExpanded(true),
    },
  };
}
