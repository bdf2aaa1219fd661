import { Icon, ListCard, ListRow, Section } from '../../../components/ui';
import { useLegalLinks } from '../../../hooks/useLegalLinks';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';

export default function AboutSection() {
  const { t } = useTranslation();
  const links = useLegalLinks();
  return (
    <Section title={t('profile.about')}>
      <ListCard>
        {links.map(({ label, icon, openLink }) => (
          <ListRow
            key={icon}
            role="link"
            icon={icon}
            tone="neutral"
            title={label}
            right={<Icon name="open-outline" size={18} color={colors.textMuted} />}
            onPress={openLink}
          />
        ))}
      </ListCard>
    </Section>
  );
}
