import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if ((issue.input ?? '') === '') return t('common.validation.required');
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string'
        ? t('common.validation.tooShort', { limit: String(issue.minimum) })
        : t('common.validation.tooSmall');
    case 'too_big':
      return issue.origin === 'string'
        ? t('common.validation.tooLong', { limit: String(issue.maximum) })
        : t('common.validation.tooLarge');
    case 'invalid_format':
      return t(issue.format === 'email' ? 'common.validation.email' : 'common.validation.invalid');
    default:
      return t('common.validation.invalid');
  }
}

/** Returns a form validated by `schema`. A rule without its own message gets a translated one. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, t) }),
  });
}
