import { GUEST } from '@pickleball/core/records/device';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { MatchCard } from '@/components/match/MatchCard';
import { NoMatches } from '@/components/match/NoMatches';
import { ListStatus } from '@/components/records/ListStatus';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { grow, Row } from '@/components/ui/Row';
import { pageContent, Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { useRecordList } from '@/hooks/useRecordList';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { matches } from '@/slices/matchesSlice';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const list = useRecordList(matches);
  const isMember = useAppSelector((state) => state.owner !== GUEST);
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  return (
    <Screen title={t('me.history')} backTo="/me" scroll={false} testID="history">
      <FlatList
        data={list.summaries}
        contentContainerStyle={pageContent}
        ListHeaderComponent={<ListStatus list={list} empty={<NoMatches />} />}
        ListHeaderComponentStyle={{ gap: SPACE.m }}
        renderItem={({ item }) => (
          <Row style={{ gap: 0, marginRight: -SPACE.m }}>
            <View style={grow}>
              <MatchCard match={item} />
            </View>
            <IconButton
              icon="trash-outline"
              color={theme.muted}
              label={t('me.deleteMatch')}
              onPress={() => setIdToDelete(item.id)}
              testID="delete-match"
            />
          </Row>
        )}
      />
      {idToDelete !== null && (
        <ConfirmDialog
          destructive
          title={t('me.deleteMatchTitle')}
          detail={[t('me.deleteMatchDetail'), ...(isMember ? [t('sync.deleteEverywhere')] : [])].join('\n')}
          confirmLabel={t('common.delete')}
          onCancel={() => setIdToDelete(null)}
          onConfirm={() => {
            void dispatch(matches.remove(idToDelete));
            setIdToDelete(null);
          }}
        />
      )}
    </Screen>
  );
}
