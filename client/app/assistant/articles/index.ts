import type { Article } from './article';
import { accountArticles } from './account-articles';
import { appointmentArticles } from './appointment-articles';
import { businessArticles } from './business-articles';
import { calendarArticles } from './calendar-articles';
import { clientArticles } from './client-articles';
import { dataArticles } from './data-articles';
import { depositArticles } from './deposit-articles';
import { formArticles } from './form-articles';
import { messageArticles } from './message-articles';
import { productArticles } from './product-articles';
import { registerArticles } from './register-articles';
import { reportArticles } from './report-articles';
import { staffArticles } from './staff-articles';

export const articles: Article[] = [
  ...appointmentArticles,
  ...calendarArticles,
  ...clientArticles,
  ...formArticles,
  ...dataArticles,
  ...messageArticles,
  ...registerArticles,
  ...depositArticles,
  ...productArticles,
  ...reportArticles,
  ...staffArticles,
  ...businessArticles,
  ...accountArticles,
];

export function listArticles(ids: string[]): Article[] {
  return ids.flatMap((id) => articles.filter((article) => article.id === id));
}
