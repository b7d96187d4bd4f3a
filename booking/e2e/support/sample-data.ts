import type { Language } from '@kavua/common/language';

import type { PaymentDetails, ServiceInput } from '@/api/generated/schema';

const englishNames = {
  business: 'Studio Dana',
  address: '12 Example St, Tel Aviv',
  owner: 'Dana',
  stylist: 'Yossi',
  client: 'Noa Cohen',
  relative: 'Tamar Cohen',
  bankDetails: 'Bank Leumi (10), branch 800, account 123456',
  hair: 'Hair',
  nails: 'Nails',
  haircut: 'Cut & style',
  blowDry: 'Blow-dry',
  highlights: 'Highlights',
  rootColor: 'Root color',
  manicure: 'Gel manicure',
};

export const sampleNames: Record<Language, typeof englishNames> = {
  en: englishNames,
  he: {
    business: 'סטודיו דנה',
    address: 'רחוב הדוגמה 12, תל אביב',
    owner: 'דנה',
    stylist: 'יוסי',
    client: 'נועה כהן',
    relative: 'תמר כהן',
    bankDetails: 'בנק לאומי (10), סניף 800, חשבון 123456',
    hair: 'שיער',
    nails: 'ציפורניים',
    haircut: 'תספורת ועיצוב',
    blowDry: 'פן חלק',
    highlights: 'גוונים',
    rootColor: 'צבע שורשים',
    manicure: 'לק ג׳ל',
  },
};

/** Both staff members perform each service. The stylist's haircut costs ₪190. */
export const sampleServices = {
  haircut: { category: 'hair', durationMinutes: 60, priceAgorot: 220_00 },
  blowDry: { category: 'hair', durationMinutes: 45, priceAgorot: 90_00 },
  highlights: { category: 'hair', durationMinutes: 120, priceAgorot: 280_00, depositAgorot: 50_00 },
  rootColor: {
    category: 'hair',
    durationMinutes: 90,
    priceAgorot: 240_00,
    requiresHealthForm: true,
  },
  manicure: { category: 'nails', durationMinutes: 75, priceAgorot: 160_00 },
} as const satisfies Record<string, Partial<ServiceInput>>;

export const stylistHaircutAgorot = 190_00;

export type ServiceKey = keyof typeof sampleServices;

export function createPaymentDetails(language: Language): PaymentDetails {
  return {
    bitPhone: '050-2345678',
    bitLink: 'https://bit.example.test/dana',
    payboxPhone: '050-2345678',
    payboxLink: '',
    bankDetails: sampleNames[language].bankDetails,
  };
}
