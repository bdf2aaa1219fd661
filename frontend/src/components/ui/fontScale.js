import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/tokens';

/** Returns the factor by which the system's text size enlarges `AppText`. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/**
 * Returns the style of text that fills a `<Row wrap>`. Its siblings wrap when less than
 * `minTextWidth` remains for it, measured at the default text size.
 */
export function useWrappingStyle(minTextWidth) {
  // Yoga discards the basis of the only child that both grows and shrinks, so there is no shrink.
  return { flexGrow: 1, flexBasis: minTextWidth * useFontScale(), maxWidth: '100%' };
}
