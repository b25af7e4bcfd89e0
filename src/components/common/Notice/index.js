import {ScrollView, View} from 'react-native';
import {COLORS} from '../../../constants/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {styles} from './style';

/** An empty, blocked or error state that fills its parent. `children` are its actions. */
export function Notice({icon, title, message, children}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <Icon name={icon} size={48} color={COLORS.peach} />
      {title && (
        <Text
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={1.5}
          style={styles.title}>
          {title}
        </Text>
      )}
      <Text color={COLORS.textMuted} style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}
