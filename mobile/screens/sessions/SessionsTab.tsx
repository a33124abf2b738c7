import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ListStatus } from '@/components/replica/ListStatus';
import { SessionCard } from './SessionCard';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { pageContent, Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useRecordList } from '@/hooks/useRecordList';
import { useAppDispatch } from '@/hooks/useStore';
import { goTo } from '@/lib/navigation';
import { sessions } from '@/slices/sessionsSlice';

export function SessionsTab(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const list = useRecordList(sessions);
  const { isSignedIn } = useAccount();
  const [deletingId, setDeletingId] = useState<string>();
  return (
    <Screen tab title={t('common.tab_sessions')} scroll={false}>
      <FlatList
        data={list.summaries}
        onEndReached={list.showMore}
        // Left alone it draws ten screens ahead, which a tap on a card would wait for.
        windowSize={3}
        contentContainerStyle={pageContent}
        ListHeaderComponentStyle={{ gap: SPACE.l }}
        ListHeaderComponent={
          <>
            <Button
              label={t('sessions.newSession')}
              icon="add-circle"
              onPress={() => goTo('/session/new')}
              large
              testID="new-session"
            />
            <ListStatus
              list={list}
              empty={
                <EmptyState
                  icon="people"
                  title={t('sessions.empty')}
                  detail={t('sessions.emptyDetail')}
                  testID="no-sessions"
                />
              }
            />
          </>
        }
        renderItem={({ item }) => <SessionCard session={item} onDelete={() => setDeletingId(item.id)} />}
      />
      {deletingId !== undefined && (
        <ConfirmDialog
          title={t('sessions.deleteTitle')}
          detail={[t('sessions.deleteDetail'), ...(isSignedIn ? [t('sessions.deleteEverywhere')] : [])].join(
            '\n',
          )}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={() => {
            void dispatch(sessions.remove(deletingId));
            setDeletingId(undefined);
          }}
          onCancel={() => setDeletingId(undefined)}
        />
      )}
    </Screen>
  );
}
