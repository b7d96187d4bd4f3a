import { languages } from '@kavua/common/language';

import { articles } from '../articles';
import { findArticle } from './find-article';

test.each([
  ['a paraphrase', 'we just recruited a manicurist', 'addStaff'],
  ['a situation', 'Orna asked to come on Thursday instead of Monday', 'moveAppointment'],
  ['a Hebrew situation', 'אורנה שילמה חצי בפייבוקס ואת השאר במזומן', 'splitPayment'],
  ['a typo', 'how do I cancle an apointment', 'cancelAppointment'],
  ['Hebrew prefixes', 'ואיך נותנים ללקוחה מההנחה', 'giveDiscount'],
  ['a Hebrew typo', 'איך מוכרים כרטסייה', 'sellPunchCard'],
  ['a phrase', 'Orna didn’t show', 'markNoShow'],
  ['mixed languages', 'איפה יש QR', 'shareBookingLink'],
])('understands %s', (_kind, question, expectedId) => {
  expect(findArticle(question)?.id).toBe(expectedId);
});

test.each(languages)('finds every article by its title in %s', (language) => {
  const actualIds = articles.map((article) => findArticle(article[language].title)?.id);

  expect(actualIds).toEqual(articles.map((article) => article.id));
});

test.each([
  '',
  '?!',
  'how do I',
  'What is the weather tomorrow?',
  'cancel my flight to Rome',
  'מתכון לשקשוקה',
  'איך מבטלים טיסה',
])('finds no article for "%s"', (question) => {
  expect(findArticle(question)).toBeUndefined();
});
