import { GUEST } from '@pickleball/core/replica/device';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { MatchCard } from './MatchCard';
import { NoMatches } from './NoMatches';
import { ListStatus } from '@/components/replica/ListStatus';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { grow, Row } from '@/components/ui/Row';
import { pageContent, Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { useRecordList } from '@/hooks/useRecordList';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { teamNames } from './matchText';
import { goTo } from '@/lib/navigation';
import { matches } from '@/slices/scoringSlice';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const list = useRecordList(matches);
  const isMember = useAppSelector((state) => state.owner !== GUEST);
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const toDelete = list.summaries.find(({ id }) => id === idToDelete);
  const empty = (
    <>
      <NoMatches />
      <Button label={t('scoring.newMatch')} onPress={() => goTo('/match/new')} />
    </>
  );
  return (
    <Screen title={t('account.history')} backTo="/me" scroll={false} testID="history">
      <FlatList
        data={list.summaries}
        onEndReached={list.showMore}
        // Left alone it draws ten screens ahead, which a tap on a card would wait for.
        windowSize={3}
        contentContainerStyle={pageContent}
        ListHeaderComponent={<ListStatus list={list} empty={empty} />}
        ListHeaderComponentStyle={{ gap: SPACE.m }}
        renderItem={({ item }) => (
          <Row style={{ gap: 0, marginRight: -SPACE.m }}>
            <View style={grow}>
              <MatchCard match={item} />
            </View>
            <IconButton
              icon="trash-outline"
              color={theme.muted}
              label={t('account.deleteMatch')}
              onPress={() => setIdToDelete(item.id)}
              testID="delete-match"
            />
          </Row>
        )}
      />
      {toDelete && (
        <ConfirmDialog
          destructive
          title={t('account.deleteMatchTitle')}
          detail={[
            `${teamNames(toDelete, 0)} – ${teamNames(toDelete, 1)}`,
            t('account.deleteMatchDetail'),
            ...(isMember ? [t('replica.deleteEverywhere')] : []),
          ].join('\n')}
          confirmLabel={t('common.delete')}
          onCancel={() => setIdToDelete(null)}
          onConfirm={() => {
            void dispatch(matches.remove(toDelete.id));
            setIdToDelete(null);
          }}
        />
      )}
    </Screen>
  );
}
