import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionHeader, SwitchRow, Text } from '@/components';
import { useMembership } from '@/hooks';
import type { Permission } from '@/services/api/generated/api';

import { permissionItems } from './permissions';
import { setIncluded } from './set-included';

interface PermissionSwitchesProps {
  value: Permission[];
  /** Without it the switches are read-only. */
  onChange?: (permissions: Permission[]) => void;
}

/** While editing, a permission that the user lacks is hidden, because they cannot grant it. */
export function PermissionSwitches({ value, onChange }: PermissionSwitchesProps): ReactNode {
  const { t } = useTranslation();
  const ownPermissions = useMembership().permissions;
  const visibleItems = permissionItems.filter(
    ({ permission }) => !onChange || ownPermissions.includes(permission),
  );

  return (
    <>
      <SectionHeader title={t('staff.roles.permissions')} />
      <ListCard>
        {visibleItems.map(({ permission, textKey, icon }) => (
          <SwitchRow
            key={permission}
            icon={icon}
            tone={value.includes(permission) ? 'success' : 'neutral'}
            title={t(`staff.permissions.${textKey}.title`)}
            subtitle={t(`staff.permissions.${textKey}.description`)}
            value={value.includes(permission)}
            isDisabled={!onChange}
            onChange={(isGranted) => onChange?.(setIncluded(value, permission, isGranted).sort())}
          />
        ))}
      </ListCard>
      <Text preset="caption">{t('staff.roles.baseline')}</Text>
    </>
  );
}
