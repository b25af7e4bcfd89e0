import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {STATUS} from '../../../../constants/status';
import {STATUS_LABELS} from '../../../../constants/statusLabels';
import {COLORS} from '../../../../constants/theme';
import {getDriftBpm} from '../../../../services/trend/tempoTrend';
import {selectTrend} from '../../../../stores/slices/live';
import {formatBpm} from '../../../../utils/bpm';
import {ReadoutText} from '../ReadoutText';
import {TrendCurve} from '../TrendCurve';
import {styles} from './style';

const INDICATOR_COLORS = {
  [STATUS.LOCKED]: COLORS.green,
  [STATUS.UNCERTAIN]: COLORS.amber,
  [STATUS.PAUSED]: COLORS.textMuted,
  [STATUS.INTERRUPTED]: COLORS.red,
};

function formatDrift(driftBpm) {
  if (driftBpm === 0) {
    return 'Steady';
  }
  return driftBpm > 0
    ? `Faster +${formatBpm(driftBpm)}`
    : `Slower −${formatBpm(-driftBpm)}`;
}

export function StatusChip({status, radius}) {
  const trend = useSelector(selectTrend);
  const driftBpm = trend && getDriftBpm(trend);
  const trendColor = driftBpm === 0 ? COLORS.greenText : COLORS.accent;
  return (
    <View accessible style={styles.chip}>
      <View
        style={[styles.indicator, {backgroundColor: INDICATOR_COLORS[status]}]}
      />
      <ReadoutText variant="captionStrong" radius={radius}>
        {STATUS_LABELS[status]}
      </ReadoutText>
      {trend && (
        <>
          <TrendCurve
            trend={trend}
            width={Math.round(0.22 * radius)}
            color={trendColor}
          />
          <ReadoutText
            variant="captionStrong"
            color={trendColor}
            radius={radius}>
            {formatDrift(driftBpm)}
          </ReadoutText>
        </>
      )}
    </View>
  );
}
