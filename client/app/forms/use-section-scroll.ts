import { useRef, useState, type RefCallback } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { spacing } from '@/theme';

interface SectionScroll {
  scrollViewRef: RefCallback<ScrollView>;
  /** Call it from the `onLayout` of each direct child of the screen. */
  recordLayout: (sectionId: string, event: LayoutChangeEvent) => void;
  scrollToSection: (sectionId: string) => void;
}

export function useSectionScroll(): SectionScroll {
  const [scrollView, setScrollView] = useState<ScrollView | null>(null);
  const offsetsById = useRef(new Map<string, number>());

  function recordLayout(sectionId: string, event: LayoutChangeEvent): void {
    offsetsById.current.set(sectionId, event.nativeEvent.layout.y);
  }

  function scrollToSection(sectionId: string): void {
    const offsetY = offsetsById.current.get(sectionId);
    if (offsetY !== undefined) scrollView?.scrollTo({ y: offsetY - spacing.gap });
  }

  return { scrollViewRef: setScrollView, recordLayout, scrollToSection };
}
