import type { TFunction } from 'i18next';

import type { setup } from '@/i18n/en/setup';
import type { BusinessKind, ServiceInput } from '@/services/api/generated/api';

type Suggestion = [
  name: keyof typeof setup.serviceNames,
  category: keyof typeof setup.categories,
  durationMinutes: number,
  priceShekels: number,
];

const suggestionsByKind: Record<BusinessKind, Suggestion[]> = {
  hair: [
    ['womensCut', 'cuts', 60, 200],
    ['mensCut', 'cuts', 30, 80],
    ['blowDry', 'cuts', 45, 90],
    ['rootColor', 'color', 90, 250],
    ['highlights', 'color', 180, 650],
  ],
  barber: [
    ['mensCut', 'cuts', 30, 80],
    ['cutAndBeard', 'cuts', 45, 110],
    ['skinFade', 'cuts', 45, 90],
    ['kidsCut', 'cuts', 30, 60],
    ['beardTrim', 'beard', 15, 40],
  ],
  nails: [
    ['gelManicure', 'hands', 75, 150],
    ['extensions', 'hands', 120, 300],
    ['refill', 'hands', 90, 200],
    ['gelRemoval', 'hands', 30, 50],
    ['gelPedicure', 'feet', 75, 190],
  ],
  brows: [
    ['browShape', 'brows', 30, 70],
    ['browTint', 'brows', 15, 40],
    ['browLamination', 'brows', 45, 220],
    ['lashLift', 'lashes', 60, 250],
    ['lashExtensions', 'lashes', 120, 350],
  ],
  beauty: [
    ['classicFacial', 'face', 60, 320],
    ['deepCleansing', 'face', 90, 400],
    ['peel', 'face', 45, 350],
    ['legWax', 'waxing', 45, 140],
    ['browsAndLip', 'waxing', 30, 90],
  ],
};

/** Returns the usual services of a kind of business, named in the language of `t`. */
export function listSuggestedServices(kind: BusinessKind, t: TFunction): ServiceInput[] {
  return suggestionsByKind[kind].map(([name, category, durationMinutes, priceShekels]) => ({
    name: t(`setup.serviceNames.${name}`),
    category: t(`setup.categories.${category}`),
    durationMinutes,
    bufferMinutes: 0,
    priceAgorot: priceShekels * 100,
    depositAgorot: 0,
    requiresHealthForm: false,
    isForAllStaff: true,
    staff: [],
  }));
}
