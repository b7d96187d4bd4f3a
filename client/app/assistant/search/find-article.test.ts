import { findArticle } from './find-article';

test.each([
  ['a paraphrase', 'I hired a new barber', 'addStaff'],
  ['a typo', 'how do I cancle an apointment', 'cancelAppointment'],
  ['Hebrew prefixes', 'ואיך נותנים ללקוחה מההנחה', 'giveDiscount'],
  ['a Hebrew typo', 'איך מוכרים כרטסייה', 'sellPunchCard'],
  ['a phrase', 'she didn’t show up', 'markNoShow'],
])('understands %s', (_kind, question, expectedId) => {
  expect(findArticle(question)?.id).toBe(expectedId);
});

test.each(['', 'What is the weather tomorrow?', 'book a flight to Paris', 'מתכון לשקשוקה'])(
  'finds no article for "%s"',
  (question) => {
    expect(findArticle(question)).toBeUndefined();
  },
);
