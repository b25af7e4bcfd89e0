import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {STATUS} from '../../../../constants/status';
import {STATUS_LABELS} from '../../../../constants/statusLabels';
import {COLORS} from '../../../../constants/theme';
import {getDriftBpm} from '../../../../services/trend/tempoTrend';
import {selectTrend} from '../../../../stores/slices/live';
import {formatBpm} from '../../../../utils/bpm';
import {Text} from '../../../common/Text';
import {TrendCurve} from '../TrendCurve';
import {getMaxFontScale} from '../readoutScale';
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
  const maxFontScale = getMaxFontScale(radius);
  const driftBpm = trend && getDriftBpm(trend);
  const trendColor = driftBpm === 0 ? COLORS.greenText : COLORS.accent;
  return (
    <View accessible style={styles.chip}>
      <View
        style={[styles.indicator, {backgroundColor: INDICATOR_COLORS[status]}]}
      />
      <Text variant="captionStrong" maxFontSizeMultiplier={maxFontScale}>
        {STATUS_LABELS[status]}
      </Text>
      {trend && (
        <>
          <TrendCurve
            trend={trend}
            width={Math.round(0.22 * radius)}
            color={trendColor}
          />
          <Text
            variant="captionStrong"
            color={trendColor}
            maxFontSizeMultiplier={maxFontScale}>
            {formatDrift(driftBpm)}
          </Text>
        </>
      )}
    </View>
  );
}
