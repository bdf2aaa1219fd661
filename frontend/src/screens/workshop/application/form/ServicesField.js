import { FieldFrame, Icon, ListCard, ListRow, Notice } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { colors } from '../../../../theme/tokens';
import { getCategoryIcon, getCategoryLabel, SERVICE_CATEGORIES } from '../../../../utils/jobLabels';

export default function ServicesField({ value, error, onChange }) {
  const { t } = useTranslation();

  function toggleService(service) {
    onChange(SERVICE_CATEGORIES.filter((item) => value.includes(item) !== (item === service)));
  }

  return (
    <FieldFrame label={t('application.appointments')} hint={t('application.servicesHint')}>
      {/* The list is taller than a small screen, so its error goes above it. */}
      {Boolean(error) && <Notice tone="error" message={error} />}
      <ListCard>
        {SERVICE_CATEGORIES.map((service) => {
          const isSelected = value.includes(service);
          return (
            <ListRow
              key={service}
              role="checkbox"
              aria-checked={isSelected}
              icon={getCategoryIcon(service)}
              tone={isSelected ? 'primary' : 'neutral'}
              title={getCategoryLabel(service)}
              right={
                <Icon
                  name={isSelected ? 'checkbox' : 'square-outline'}
                  size={26}
                  color={isSelected ? colors.primary : colors.controlBorder}
                />
              }
              onPress={() => toggleService(service)}
            />
          );
        })}
      </ListCard>
    </FieldFrame>
  );
}
