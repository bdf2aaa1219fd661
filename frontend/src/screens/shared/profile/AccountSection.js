import { useState } from 'react';
import { ListCard, ListRow, Section } from '../../../components/ui';
import { LANGUAGES, useTranslation } from '../../../i18n';
import NameSheet from './NameSheet';
import PasswordSheet from './PasswordSheet';
import ProfileLanguageSheet from './ProfileLanguageSheet';
import RemovePhotoSheet from './RemovePhotoSheet';

const SHEETS = {
  name: NameSheet,
  language: ProfileLanguageSheet,
  password: PasswordSheet,
  removePhoto: RemovePhotoSheet,
};

/** Each row edits one setting in a sheet, which is mounted only while open and so starts afresh. */
export default function AccountSection({ user }) {
  const { t, language } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const Sheet = SHEETS[sheetName];
  return (
    <Section title={t('profile.account')}>
      <ListCard>
        <ListRow
          icon="person"
          title={t('profile.name')}
          subtitle={user.name}
          onPress={() => setSheetName('name')}
        />
        <ListRow
          icon="language"
          title={t('accounts.language')}
          subtitle={LANGUAGES[language].name}
          onPress={() => setSheetName('language')}
        />
        <ListRow
          icon="key"
          title={user.hasPassword ? t('profile.changePassword') : t('profile.setPassword')}
          subtitle={!user.hasPassword && t('profile.noPassword')}
          onPress={() => setSheetName('password')}
        />
        {Boolean(user.avatarUrl) && (
          <ListRow
            icon="image"
            title={t('profile.removePhoto')}
            onPress={() => setSheetName('removePhoto')}
          />
        )}
      </ListCard>
      {Sheet && <Sheet user={user} onClose={() => setSheetName(null)} />}
    </Section>
  );
}
