import {StyleSheet} from 'react-native';
import {FONTS} from '../../../constants/theme';

export const styles = StyleSheet.create({
  display: {
    fontFamily: FONTS.display,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
  hero: {
    fontFamily: FONTS.display,
    fontSize: 36,
    lineHeight: 41,
    letterSpacing: -0.8,
  },
  headline: {
    fontFamily: FONTS.display,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: FONTS.display,
    fontSize: 23,
    lineHeight: 29,
    letterSpacing: -0.4,
  },
  figure: {
    fontFamily: FONTS.display,
    fontSize: 24,
    lineHeight: 30,
    fontVariant: ['tabular-nums'],
  },
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  small: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21},
  smallStrong: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 21},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  captionStrong: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 18,
    fontVariant: ['tabular-nums'],
  },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 4,
  },
});
