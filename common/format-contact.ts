import { isolateLeftToRight } from './language';

const hebrewPattern = /^[א-ת]/;

/** Formats an E.164 phone: an Israeli one as `050-234-5678`, any other unchanged. */
export function formatPhone(phone: string): string {
  const nationalPhone = phone.replace(/^\+972(\d{1,2})(\d{3})(\d{4})$/, '0$1-$2-$3');
  return nationalPhone.startsWith('+') ? isolateLeftToRight(nationalPhone) : nationalPhone;
}

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? '';
}

/** Returns the first letters of the first two words. */
export function getInitials(name: string): string {
  const words = splitWords(name).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Puts gershayim between Hebrew initials, which would otherwise read as a word. */
export function formatInitials(name: string): string {
  const initials = getInitials(name);
  return hebrewPattern.test(initials) ? [...initials].join('״') : initials;
}

/** Returns the letters of an avatar: the initials, or only the first of Hebrew ones. */
export function getMonogram(name: string): string {
  const initials = getInitials(name);
  return hebrewPattern.test(initials) ? initials.charAt(0) : initials;
}
