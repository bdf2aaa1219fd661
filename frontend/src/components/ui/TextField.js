import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import FieldFrame, { fieldStyles } from './FieldFrame';

/**
 * A labelled `TextInput`. `onChange` gets the text. `suffix` is a unit, and `right` any element.
 *
 *   <TextField label={label} suffix="€" inputMode="decimal" value={text} onChange={setText} />
 */
export default function TextField({
  label,
  hint,
  error,
  suffix,
  right,
  isMono = false,
  flex,
  onChange,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const focusStyle = error ? fieldStyles.focusedInvalid : fieldStyles.focused;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} flex={flex}>
      <View style={[fieldStyles.box, isFocused && focusStyle, error && fieldStyles.invalid]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          // The default closes the keyboard before the next field opens it again.
          submitBehavior={inputProps.enterKeyHint === 'next' ? 'submit' : undefined}
          style={[
            styles.input,
            isMono && styles.mono,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {Boolean(suffix) && <AppText isMuted>{suffix}</AppText>}
        {right}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  mono: { fontFamily: fonts.mono },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
