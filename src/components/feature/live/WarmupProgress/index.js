import {useSelector} from 'react-redux';
import {FIRST_ESTIMATE_MS} from '../../../../constants/timing';
import {COLORS, GRADIENTS} from '../../../../constants/theme';
import {SUMMARY_INTERVAL_MS} from '../../../../services/listening/listeningSession';
import {selectElapsedMs} from '../../../../stores/slices/live';
import {ProgressBar} from '../../../common/ProgressBar';
import {ReadoutText} from '../ReadoutText';
import {styles} from './style';

export function WarmupProgress({radius}) {
  const elapsedMs = useSelector(selectElapsedMs);
  const remainingSeconds = Math.max(
    1,
    Math.ceil((FIRST_ESTIMATE_MS - elapsedMs) / 1000),
  );
  // The bar animates towards the next summary, so it is full at the first result.
  const fraction = Math.min(
    1,
    (elapsedMs + SUMMARY_INTERVAL_MS) / FIRST_ESTIMATE_MS,
  );
  return (
    <>
      <ProgressBar
        label="Progress to the first result"
        fraction={fraction}
        colors={GRADIENTS.highlight}
        durationMs={SUMMARY_INTERVAL_MS}
        style={[styles.bar, {width: 1.06 * radius}]}
      />
      <ReadoutText
        variant="small"
        color={COLORS.textMuted}
        radius={radius}
        style={styles.countdown}>
        First result in {remainingSeconds} s
      </ReadoutText>
    </>
  );
}
