import { AppText, Badge, Column, Hero, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dateFormat';
import { formatKilometres } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';

const MAX_DISPLAY_NAME_LENGTH = 28;

export default function WorkshopHero({ workshop, distanceKm }) {
  const { t } = useTranslation();
  const { name, address, city, approvedAt } = workshop;
  return (
    <Hero>
      <Column gap="xs">
        <AppText
          role="heading"
          variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
          color={colors.textInverse}
        >
          {name}
        </AppText>
        <AppText selectable color={colors.textInverse}>
          {joinDetails(`${address}, ${city}`, distanceKm !== null && formatKilometres(distanceKm))}
        </AppText>
      </Column>
      <Row>
        <Badge
          tone="success"
          icon="shield-checkmark"
          label={t('workshops.checkedOn', { date: formatDate(approvedAt) })}
        />
      </Row>
    </Hero>
  );
}
