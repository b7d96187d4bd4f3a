import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Screen } from '@/components';
import { useSession } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';

import { BusinessList } from './business-list';
import { LanguageRow } from './language-row';
import { ProfileCard } from './profile-card';
import { SignOutRow } from './sign-out-row';
import { VerificationBanner } from './verification-banner';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();

  return (
    <Screen title={t('account.title')}>
      <ProfileCard />
      {!user.isVerified && <VerificationBanner />}
      <ListCard>
        <LanguageRow />
        <ListRow
          icon="lock"
          tone="violet"
          title={t(user.hasPassword ? 'account.password.change' : 'account.password.create')}
          subtitle={user.hasPassword ? undefined : t('account.password.createHint')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
      <BusinessList />
      <ListCard>
        <SignOutRow />
        <ListRow
          icon="trash-2"
          isDestructive
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </Screen>
  );
}
