import { LANGUAGES, useTranslation } from '../../i18n';
import { BottomSheet, ErrorNotice, ListCard, RadioRow, Spinner } from '../ui';

/** Lists the languages by their own names. `pendingLanguage` is the one that is being saved. */
export default function LanguageSheet({ isVisible, pendingLanguage, error, onSelect, onClose }) {
  const { t, language: currentLanguage } = useTranslation();
  return (
    <BottomSheet isVisible={isVisible} title={t('accounts.language')} onClose={onClose}>
      <ListCard role="radiogroup" aria-label={t('accounts.language')}>
        {Object.entries(LANGUAGES).map(([language, { name }]) => (
          <RadioRow
            key={language}
            title={name}
            accessibilityLanguage={language}
            isSelected={language === currentLanguage}
            right={language === pendingLanguage && <Spinner />}
            onPress={() => onSelect(language)}
          />
        ))}
      </ListCard>
      <ErrorNotice error={error} />
    </BottomSheet>
  );
}
