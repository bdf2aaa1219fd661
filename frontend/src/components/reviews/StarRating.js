import { useTranslation } from '../../i18n';
import { colors } from '../../theme/tokens';
import { Icon, Row } from '../ui';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export default function StarRating({ stars }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('reviews.stars', { stars })} gap="xxs">
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          name={value <= stars ? 'star' : 'star-outline'}
          size={16}
          color={colors.star}
        />
      ))}
    </Row>
  );
}
