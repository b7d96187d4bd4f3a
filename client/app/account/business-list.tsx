import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessLogo } from '@/app/business/business-logo';
import { Avatar, Badge, Button, ListCard, ListRow, SectionHeader } from '@/components';
import { useAppNavigation, useSession, useSubmit } from '@/hooks';
import { useSwitchBusinessMutation, type BusinessSummary } from '@/services/api/generated/api';
import { sizes } from '@/theme';

import { useResetApiCache } from './use-reset-api-cache';

function SwitchButton({ business }: { business: BusinessSummary }): ReactNode {
  const { t } = useTranslation();
  const [switchBusiness] = useSwitchBusinessMutation();
  const { submit, isSubmitting } = useSubmit(
    () => switchBusiness({ businessSwitchInput: { businessId: business.id } }).unwrap(),
    {
      successMessage: t('account.businesses.switched', { name: business.name }),
      onSuccess: useResetApiCache(),
    },
  );

  return (
    <Button
      variant="tinted"
      isSmall
      label={t('account.businesses.switch')}
      accessibilityLabel={t('account.businesses.switchTo', { name: business.name })}
      requiresConnection
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}

export function BusinessList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { businesses, membership } = useSession();

  function renderBusiness(business: BusinessSummary): ReactNode {
    const isCurrent = business.id === membership?.businessId;
    return (
      <ListRow
        key={business.id}
        leading={
          isCurrent ? <BusinessLogo size={sizes.iconCircle} /> : <Avatar name={business.name} />
        }
        title={business.name}
        trailing={isCurrent && <Badge tone="success" label={t('account.businesses.current')} />}
        action={!isCurrent && <SwitchButton business={business} />}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('account.businesses.title')} />
      <ListCard>
        {businesses.map(renderBusiness)}
        <ListRow
          icon="plus"
          tone="neutral"
          title={t('account.businesses.add')}
          subtitle={t('account.businesses.addHint')}
          onPress={() => navigation.navigate('CreateBusiness', undefined, { pop: true })}
        />
        <ListRow
          icon="user-plus"
          tone="neutral"
          title={t('account.join.title')}
          subtitle={t('account.join.hint')}
          onPress={() => navigation.navigate('JoinBusiness')}
        />
      </ListCard>
    </>
  );
}
