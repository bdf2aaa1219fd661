import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { sizes } from '../../theme/tokens';
import { Icon, TextField, Touchable } from '../ui';

/** A `TextField` that hides its text until the user reveals it. */
export default function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <Touchable
      aria-label={isRevealed ? t('accounts.hidePassword') : t('accounts.showPassword')}
      style={styles.button}
      onPress={() => setIsRevealed(!isRevealed)}
    >
      <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} size={22} />
    </Touchable>
  );
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      right={revealButton}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -10,
  },
});
