import type { Language } from '@kavua/common/language';

import account from './account.json';
import appointment from './appointment.json';
import business from './business.json';
import calendar from './calendar.json';
import client from './client.json';
import data from './data.json';
import deposit from './deposit.json';
import form from './form.json';
import message from './message.json';
import offTopic from './off-topic.json';
import product from './product.json';
import register from './register.json';
import report from './report.json';
import staff from './staff.json';

type Examples = Record<Language, string[]>;

/**
 * Model-written questions that each article answers, by article ID. To correct a wrong answer, add
 * the question here and check the effect with `bench/assistant.bench.ts`.
 */
export const examplesByArticleId: Record<string, Examples> = {
  ...account,
  ...appointment,
  ...business,
  ...calendar,
  ...client,
  ...data,
  ...deposit,
  ...form,
  ...message,
  ...product,
  ...register,
  ...report,
  ...staff,
};

/** Questions that no article answers. */
export const offTopicExamples: Examples = offTopic;
