import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from './Row';

interface SummaryRowProps<Data> extends Omit<ComponentProps<typeof Row>, 'subtitle'> {
  query: { data: Data | undefined; error: unknown };
  summarize: (data: Data) => string;
}

/** A row whose subtitle summarizes `query`. The screen that it opens offers the retry. */
export function SummaryRow<Data>({ query, summarize, ...rowProps }: SummaryRowProps<Data>) {
  const { t } = useTranslation();
  const placeholder = query.error ? t('common.loadFailed') : '…';
  return (
    <Row {...rowProps} subtitle={query.data === undefined ? placeholder : summarize(query.data)} />
  );
}
