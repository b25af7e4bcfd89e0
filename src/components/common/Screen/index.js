import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GRADIENTS} from '../../../constants/theme';
import {GradientFill} from '../GradientFill';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {styles} from './style';

/** The frame of every pushed screen. `children` fill a column with no padding. */
export function Screen({title, children}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <GradientFill colors={GRADIENTS.screen} direction="fromTopRight" />
      <View style={styles.column}>
        <View style={styles.header}>
          <IconButton
            label="Back"
            icon="arrow-left"
            onPress={() => navigation.goBack()}
          />
          <Text
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.3}
            style={styles.title}>
            {title}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}
