import {useEffect} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {useTempoAnnouncement} from '../../../../hooks/useTempoAnnouncement';
import {styles} from './style';

/** An invisible live region that tells a screen reader about material changes. */
export function TempoAnnouncer() {
  const announcement = useTempoAnnouncement();

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement, {
        queue: true,
      });
    }
  }, [announcement]);

  return (
    <View
      role="status"
      aria-live="polite"
      aria-label={announcement}
      collapsable={false}
      style={styles.region}
    />
  );
}
