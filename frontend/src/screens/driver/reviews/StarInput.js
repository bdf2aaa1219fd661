import { StyleSheet } from 'react-native';
import { STAR_VALUES } from '../../../components/reviews/StarRating';
import { AppText, Column, Icon, Row, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';

/** A form control for 1 to 5 stars. `value` is null until one is chosen. */
export default function StarInput({ label, value, error, onChange }) {
  const { t } = useTranslation();
  const caption = value ? t(`reviews.verdicts.${value}`) : t('reviews.chooseStars');
  return (
    <Column align="center" gap="sm">
      <AppText role="heading" variant="title" align="center">
        {label}
      </AppText>
      <Row role="radiogroup" aria-label={label} gap="xxs">
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t('reviews.stars', { stars })}
            aria-checked={stars === value}
            style={styles.star}
            onPress={() => onChange(stars)}
          >
            <Icon name={stars <= value ? 'star' : 'star-outline'} size={40} color={colors.star} />
          </Touchable>
        ))}
      </Row>
      <AppText
        role={error ? 'alert' : undefined}
        variant={value ? 'bodyStrong' : 'body'}
        align="center"
        isMuted={!value}
        color={error ? colors.error : undefined}
      >
        {error ?? caption}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  star: { width: 48, height: 52, alignItems: 'center', justifyContent: 'center' },
});
