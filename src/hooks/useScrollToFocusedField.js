import {useRef} from 'react';
import {SPACING} from '../constants/theme';

/**
 * Keeps the focused field visible when the keyboard shrinks a ScrollView, which
 * iOS does not do. The fields must be direct children of the ScrollView.
 */
export function useScrollToFocusedField() {
  const scrollViewRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const fieldLayoutsRef = useRef({});
  const focusedNameRef = useRef(null);

  function scrollToFocusedField() {
    const layout = fieldLayoutsRef.current[focusedNameRef.current];
    if (layout) {
      const fieldBottom = layout.y + layout.height + SPACING.sm;
      const y = Math.max(fieldBottom - viewportHeightRef.current, 0);
      scrollViewRef.current?.scrollTo({y});
    }
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout({nativeEvent}) {
        viewportHeightRef.current = nativeEvent.layout.height;
        scrollToFocusedField();
      },
    },
    getFieldProps: name => ({
      onLayout({nativeEvent}) {
        fieldLayoutsRef.current[name] = nativeEvent.layout;
        scrollToFocusedField();
      },
      onFocus() {
        focusedNameRef.current = name;
        scrollToFocusedField();
      },
    }),
  };
}
