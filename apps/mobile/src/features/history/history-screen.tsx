import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorBanner, List, Screen, Text } from '@/components/ui';
import { errorText } from '@/features/actions/error-text';
import { useFormat } from '@/i18n/format';
import { HistoryRow } from './history-row';
import { useHistory } from './use-history';

function HistoryList(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { items, firstDay, toggleDay, showEarlier, isFetching, error } = useHistory();
  return (
    <List
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <HistoryRow item={item} onToggle={toggleDay} />}
      header={
        <Button
          kind="secondary"
          size="small"
          icon="add"
          label={t('shift.addMissed')}
          onPress={() => router.push('/missed-shift')}
        />
      }
      footer={
        <>
          {items.length === 0 && (
            <EmptyState
              icon="calendar-outline"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          )}
          <Text variant="caption" tone="secondary">
            {t('history.shownFrom', { day: format.day(firstDay) })}
          </Text>
          <ErrorBanner error={error && errorText(t, error)} />
          <Button
            kind="secondary"
            size="small"
            label={t('history.showEarlier')}
            busy={isFetching}
            onPress={showEarlier}
          />
        </>
      }
    />
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  // Under another tab it would regroup every day at each load saved. Under an entry's page it keeps its place.
  const isCurrentTab = useNavigationState((tabs) => tabs.routes[tabs.index]?.name === 'history');
  return (
    <Screen kind="tab" width="list" title={t('history.title')} scroll={false}>
      {isCurrentTab && <HistoryList />}
    </Screen>
  );
}
