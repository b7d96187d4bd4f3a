import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, Screen, SearchField, SplitView } from '@/components';
import { useDebouncedValue } from '@/hooks';
import type { TabScreenProps } from '@/navigation/param-lists';
import { useIsTablet } from '@/theme';

import { FirstReceiptBanner } from './first-receipt-banner';
import { PaymentHistory } from './payment-history';
import { PaymentPane } from './payment-screen';

export function RegisterScreen({ navigation }: TabScreenProps<'Register'>): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const search = useDebouncedValue(searchText.trim());
  const newSaleAction = {
    label: t('register.newSale'),
    requiresConnection: true,
    onPress: () => navigation.navigate('Charge'),
  };

  return (
    <SplitView
      list={
        <Screen
          header="tab"
          title={t('common.tabs.Register')}
          actions={<IconButton icon="plus" tone="primary" {...newSaleAction} />}
          toolbar={
            <SearchField
              label={t('register.history.search')}
              maxLength={100}
              value={searchText}
              onChangeText={setSearchText}
            />
          }
        >
          <FirstReceiptBanner />
          <PaymentHistory
            search={search}
            selectedId={selectedId}
            emptyAction={newSaleAction}
            onSelect={
              isTablet
                ? setSelectedId
                : (paymentId) => navigation.navigate('Payment', { paymentId })
            }
          />
        </Screen>
      }
      detail={
        selectedId ? (
          <PaymentPane paymentId={selectedId} header="none" />
        ) : (
          <EmptyState
            isCompact
            icon="file-text"
            tone="neutral"
            title={t('register.history.noSelection')}
          />
        )
      }
    />
  );
}
