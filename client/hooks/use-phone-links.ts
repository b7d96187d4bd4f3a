import { useTranslation } from 'react-i18next';

import { useDevice } from './use-device';
import { useToast } from './use-overlays';

interface PhoneLinks {
  callPhone: (phone: string) => void;
  openWhatsApp: (phone: string, text?: string) => void;
}

/** Returns functions that open the dialer or WhatsApp for an E.164 phone. */
export function usePhoneLinks(): PhoneLinks {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { showError } = useToast();

  function openUrl(url: string): void {
    system.openUrl(url).catch(() => showError(t('common.errors.noApp')));
  }

  return {
    callPhone: (phone) => openUrl(`tel:${phone}`),
    openWhatsApp: (phone, text) => {
      const query = text ? `?text=${encodeURIComponent(text)}` : '';
      openUrl(`https://wa.me/${phone.replace('+', '')}${query}`);
    },
  };
}
