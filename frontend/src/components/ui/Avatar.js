import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { getLocale } from '../../i18n';
import { avatarColors, colors, sizes } from '../../theme/tokens';
import { getInitials } from '../../utils/text';
import AppText from './AppText';

function pickColor(name) {
  const hash = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return avatarColors[hash % avatarColors.length];
}

/** The initials of a person or workshop, covered by the image `source` if there is one. */
export default function Avatar({ name, source, size = sizes.touchTarget }) {
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: pickColor(name) }]}>
      <AppText
        variant="button"
        color={colors.textInverse}
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name).toLocaleUpperCase(getLocale())}
      </AppText>
      {source && <Image source={source} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
