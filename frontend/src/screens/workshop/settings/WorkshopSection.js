import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow, Section } from '../../../components/ui';
import { useMembership } from '../../../hooks/membershipHooks';
import { useTranslation } from '../../../i18n';
import { hasPassedApproval } from '../../../utils/membership';

/** The workshop's section on Profile. Render it only for the role `workshop_member`. */
export default function WorkshopSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership().data;

  if (!membership || !hasPassedApproval(membership)) return null;
  const { workshop, member } = membership;
  return (
    <Section title={t('workshopSettings.section')}>
      <ListCard>
        {member.isOwner && workshop.status !== 'closed' && (
          <ListRow
            icon="business"
            title={t('workshopSettings.title')}
            subtitle={workshop.name}
            onPress={() => navigation.navigate('WorkshopSettings')}
          />
        )}
        <ListRow
          icon="people"
          title={t('team.title')}
          onPress={() => navigation.navigate('Team')}
        />
        <ListRow
          icon="shield-checkmark"
          title={t('approval.titleAndDocuments')}
          onPress={() => navigation.navigate('ApplicationStatus')}
        />
      </ListCard>
    </Section>
  );
}
