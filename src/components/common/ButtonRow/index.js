import {Children} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {styles} from './style';

const LONGEST_LABEL_WIDTH = 106;
const BUTTON_PADDING_WIDTH = 24;

/** Lays buttons out at equal widths, and stacks them when large text needs it. */
export function ButtonRow({children, style}) {
  const {fontScale} = useWindowDimensions();
  const flexBasis = BUTTON_PADDING_WIDTH + LONGEST_LABEL_WIDTH * fontScale;
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, button => (
        <View style={[styles.cell, {flexBasis}]}>{button}</View>
      ))}
    </View>
  );
}
