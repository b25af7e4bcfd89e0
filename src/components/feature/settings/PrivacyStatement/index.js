import {COLORS} from '../../../../constants/theme';
import {Card} from '../../../common/Card';
import {Icon} from '../../../common/Icon';
import {Text} from '../../../common/Text';
import {styles} from './style';

export function PrivacyStatement() {
  return (
    <Card style={styles.card}>
      <Icon name="shield-lock-outline" size={24} color={COLORS.accent} />
      <Text variant="small" color={COLORS.textMuted} style={styles.statement}>
        All analysis happens on this device. No audio is recorded, stored or
        transmitted. There is no account and no advertising.
      </Text>
    </Card>
  );
}
