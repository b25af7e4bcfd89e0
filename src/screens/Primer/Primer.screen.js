import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/common/Button';
import {Icon} from '../../components/common/Icon';
import {Text} from '../../components/common/Text';
import {PrimerIllustration} from '../../components/feature/primer/PrimerIllustration';
import {ROUTE_NAMES} from '../../constants/routeNames';
import {COLORS} from '../../constants/theme';
import {useSession} from '../../context/SessionContext';
import {updateSettings} from '../../stores/slices/settings';
import {styles} from './Primer.style';

const PRIVACY_POINTS = [
  {icon: 'cellphone-lock', text: 'Audio never leaves the device'},
  {icon: 'record-circle-outline', text: 'Nothing is recorded or stored'},
  {icon: 'account-off-outline', text: 'No account, no ads'},
];

export function PrimerScreen({navigation}) {
  const dispatch = useDispatch();
  const session = useSession();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestPermission() {
    setIsRequesting(true);
    await session.start();
    await dispatch(updateSettings({permissionPrimerSeen: true}));
    navigation.replace(ROUTE_NAMES.LIVE);
  }

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <ScrollView
        tabIndex={0}
        bounces={false}
        contentContainerStyle={styles.scrollContent}>
        <PrimerIllustration />
        <View style={styles.column}>
          <Text role="heading" variant="hero" maxFontSizeMultiplier={1.5}>
            Hear the tempo{'\n'}of any room
          </Text>
          <Text color={COLORS.textMuted} style={styles.explanation}>
            Tactus uses the microphone only for live analysis on this phone.
          </Text>
          {PRIVACY_POINTS.map(({icon, text}) => (
            <View key={icon} style={styles.point}>
              <Icon name={icon} color={COLORS.accent} />
              <Text style={styles.pointText}>{text}</Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={[styles.column, styles.footer]}>
        <Button
          label="Allow microphone"
          isDisabled={isRequesting}
          onPress={requestPermission}
        />
      </View>
    </SafeAreaView>
  );
}
