import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ROUTE_NAMES} from '../../../../constants/routeNames';
import {COLORS} from '../../../../constants/theme';
import {IconButton} from '../../../common/IconButton';
import {Text} from '../../../common/Text';
import {styles} from './style';

export function LiveHeader() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {marginTop: insets.top}]}>
      <Text
        role="heading"
        aria-label="Tactus"
        variant="headline"
        allowFontScaling={false}
        style={styles.logo}>
        tactus
        <Text variant="headline" color={COLORS.orange} allowFontScaling={false}>
          .
        </Text>
      </Text>
      <IconButton
        label="Saved readings"
        icon="playlist-music"
        onPress={() => navigation.navigate(ROUTE_NAMES.READINGS)}
      />
      <IconButton
        label="Settings"
        icon="cog-outline"
        onPress={() => navigation.navigate(ROUTE_NAMES.SETTINGS)}
      />
    </View>
  );
}
