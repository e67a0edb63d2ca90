import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField, RoundButton, StackScreen } from '../../../shared/components';
import { RowList } from '../components/RowList';
import { SearchResultRow } from '../components/SearchResultRow';
import { SearchSummary } from '../components/SearchSummary';
import { TeamNameDialog } from '../components/TeamNameDialog';
import { useTeamSearch } from '../hooks/useTeamSearch';

export function TeamSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const search = useTeamSearch(text);

  return (
    <StackScreen title={t('teamSearch.title')}>
      <RowList
        header={
          <>
            <FormField
              label={t('teamSearch.label')}
              icon="magnify"
              value={text}
              onChangeText={setText}
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="search"
              accessory={
                text !== '' && (
                  <RoundButton
                    icon="close"
                    color="secondaryText"
                    label={t('teamSearch.clear')}
                    onPress={() => setText('')}
                  />
                )
              }
            />
            <SearchSummary search={search} onCreate={() => setIsCreating(true)} />
          </>
        }
        rows={search.standings ?? []}
        keyExtractor={(standing) => standing.teamId}
        renderRow={(standing) => <SearchResultRow standing={standing} />}
      />
      {isCreating && (
        <TeamNameDialog mode="create" initialName={text} onClose={() => setIsCreating(false)} />
      )}
    </StackScreen>
  );
}
