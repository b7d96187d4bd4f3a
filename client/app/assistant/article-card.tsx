import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, Button, Card, Row, Text } from '@/components';
import { useCanOpenRoute, useLanguage, useMembership, useOpenRoute } from '@/hooks';
import { isTabName } from '@/navigation/tab-names';

import { splitStep, type Article, type ArticleRoute } from './articles/article';
import { useStyles } from './assistant-screen-styles';

const stepNumberSize = 28;

function getRouteTitleKey(route: ArticleRoute): ParseKeys {
  if (route === 'NewAppointment') return 'appointment.form.newTitle';
  return isTabName(route) ? `common.tabs.${route}` : `more.items.${route}.title`;
}

export function ArticleCard({ article }: { article: Article }): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { permissions } = useMembership();
  const canOpenRoute = useCanOpenRoute();
  const openRoute = useOpenRoute();
  const styles = useStyles();
  const { title, steps } = article[language];
  const hasAccess =
    canOpenRoute(article.route) &&
    (!article.permission || permissions.includes(article.permission));

  return (
    <Card>
      <Text role="heading" preset="subheading">
        {title}
      </Text>
      {steps.map((step, stepIndex) => (
        <Row key={step} align="flex-start">
          <Avatar name={String(stepIndex + 1)} tone="success" size={stepNumberSize} />
          <Text style={styles.stepText}>
            {splitStep(step).map((part, index) =>
              'text' in part ? (
                part.text
              ) : (
                <Text key={index} weight="semibold">
                  {t(part.labelKey)}
                </Text>
              ),
            )}
          </Text>
        </Row>
      ))}
      {hasAccess ? (
        <Button
          variant="tinted"
          label={t('assistant.open', { screen: t(getRouteTitleKey(article.route)) })}
          onPress={() => openRoute(article.route)}
        />
      ) : (
        <Banner tone="warning" icon="lock" message={t('assistant.noAccess')} />
      )}
    </Card>
  );
}
