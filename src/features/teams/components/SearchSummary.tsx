import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePanel, QueryPlaceholder, SectionTitle } from '../../../shared/components';
import type { TeamSearch } from '../hooks/useTeamSearch';
import { CreateTeamButton } from './CreateTeamButton';

interface SearchSummaryProps {
  search: TeamSearch;
  onCreate: () => void;
}

/** The title of the results, or the state that replaces them. */
export function SearchSummary({ search, onCreate }: SearchSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { standings, hasQuery, isTruncated, errorCode, runQuery } = search;
  if (!standings) return <QueryPlaceholder errorCode={errorCode} onRetry={runQuery} />;

  const count = standings.length;
  if (count === 0) {
    const state = hasQuery ? 'noResults' : 'noSuggestions';
    return (
      <MessagePanel
        icon="account-search-outline"
        title={t(`teamSearch.${state}Title`)}
        message={t(`teamSearch.${state}Message`)}
      >
        <CreateTeamButton onPress={onCreate} />
      </MessagePanel>
    );
  }
  if (!hasQuery) return <SectionTitle title={t('teamSearch.suggestions')} />;
  return (
    <SectionTitle
      title={t(isTruncated ? 'teamSearch.truncated' : 'teamSearch.results', { count })}
    />
  );
}
