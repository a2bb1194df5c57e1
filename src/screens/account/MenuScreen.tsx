import { useState } from 'react';

import { AppearanceSheet } from '@/components/account/AppearanceSheet';
import { LanguageSheet } from '@/components/account/LanguageSheet';
import { SignOutSheet } from '@/components/account/SignOutSheet';
import {
  Avatar,
  CardList,
  IconTile,
  ListRow,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '@/components/ui';
import { LANGUAGES } from '@/constants/languages';
import { useI18n } from '@/contexts/I18nContext';
import { useUser, useUserServices } from '@/contexts/ServicesContext';
import { joinCaption } from '@/domain/captions';
import { usePreference } from '@/hooks/usePreference';
import type { StackScreenProps } from '@/navigation/types';

const STUDENT_ROWS = [
  { route: 'Consents', icon: 'shield-checkmark', titleKey: 'account.menu.aiDataSharing' },
  { route: 'Downloads', icon: 'cloud-download', titleKey: 'account.menu.downloads' },
  { route: 'UploadQueue', icon: 'cloud-upload', titleKey: 'account.menu.uploads' },
] as const;

export function MenuScreen({ navigation }: StackScreenProps<'Menu'>) {
  const { t, language } = useI18n();
  const user = useUser();
  const { profile } = useUserServices();
  const [appearance] = usePreference('appearance');
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | 'signOut' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen header={<ScreenHeader title={t('account.menu.title')} />}>
      <ScreenBody>
        <CardList>
          <ListRow
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={joinCaption(t('account.profile.title'), user.school.name)}
            onPress={() => navigation.navigate('Profile')}
          />
        </CardList>
        <CardList>
          <ListRow
            leading={<IconTile icon="language" tone="listening" />}
            title={t('account.language.title')}
            subtitle={LANGUAGES[language].nativeName}
            onPress={() => setOpenSheet('language')}
          />
          <ListRow
            leading={<IconTile icon="contrast" tone="reading" />}
            title={t('account.appearance.title')}
            subtitle={t(`account.appearance.${appearance}`)}
            onPress={() => setOpenSheet('appearance')}
          />
          <ListRow
            leading={<IconTile icon="notifications" tone="writing" />}
            title={t('account.menu.notifications')}
            onPress={() => navigation.navigate('Notifications')}
          />
        </CardList>
        {user.role === 'student' && (
          <CardList>
            {STUDENT_ROWS.map(({ route, icon, titleKey }) => (
              <ListRow
                key={route}
                leading={<IconTile icon={icon} />}
                title={t(titleKey)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </CardList>
        )}
        <CardList>
          <ListRow
            leading={<IconTile icon="information-circle" tone="muted" />}
            title={t('account.about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            leading={<IconTile icon="log-out" tone="danger" />}
            title={t('account.signOut.action')}
            trailing={null}
            onPress={() => setOpenSheet('signOut')}
          />
        </CardList>
      </ScreenBody>
      <LanguageSheet
        isOpen={openSheet === 'language'}
        onClose={closeSheet}
        onSelect={(code) => profile.changeLanguage(code)}
      />
      <AppearanceSheet isOpen={openSheet === 'appearance'} onClose={closeSheet} />
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
    </Screen>
  );
}
