import type { Content, Reported } from '@pickleball/core/moderation/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInGate } from '@/components/account/SignInGate';
import { ContentCard } from './ContentCard';
import { ModerationList } from './ModerationList';
import { ReportedVenueCard } from './ReportedVenueCard';
import { VenueRequestCard } from './VenueRequestCard';
import { CopyableText } from '@/components/share/CopyableText';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useAccount } from '@/hooks/useAccount';
import { useAppDispatch } from '@/hooks/useStore';
import { errorCode } from '@/lib/apiErrors';
import { refetchShownQueries } from '@/slices/baseApi';
import {
  useHiddenContentInfiniteQuery,
  useReportedContentInfiniteQuery,
  useWaitingVenuesInfiniteQuery,
} from '@/slices/moderationApi';

const LISTS = ['requests', 'reports', 'hidden'] as const;

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { user } = useAccount();
  return (
    <Screen
      title={t('account.moderation')}
      backTo="/me"
      testID="moderation"
      actions={
        user && (
          <IconButton
            icon="refresh"
            label={t('moderation.refresh')}
            onPress={() => dispatch(refetchShownQueries())}
            testID="refresh"
          />
        )
      }
    >
      <SignInGate icon="shield-checkmark">{user && <Lists memberId={user.id} />}</SignInGate>
    </Screen>
  );
}

function Lists({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('requests');
  const requests = useWaitingVenuesInfiniteQuery();
  const reports = useReportedContentInfiniteQuery(undefined, { skip: list !== 'reports' });
  const hidden = useHiddenContentInfiniteQuery(undefined, { skip: list !== 'hidden' });
  const emptyTitle = t(`moderation.empty_${list}`);

  // The server's answer decides, since the stored profile may be older than the operator's last command.
  if (errorCode(requests.error) === 'forbidden')
    return (
      <View>
        <EmptyState
          icon="shield-checkmark"
          title={t('moderation.moderatorsOnly')}
          detail={t('moderation.giveId')}
        />
        <CopyableText text={memberId} testID="member-id" />
      </View>
    );
  return (
    <>
      <Segmented
        label={t('account.moderation')}
        hideLabel
        value={list}
        onChange={setList}
        options={LISTS.map((value) => ({
          value,
          label: t(`moderation.list_${value}`),
          testID: `list-${value}`,
        }))}
      />
      {list === 'requests' ? (
        <ModerationList
          query={requests}
          emptyTitle={emptyTitle}
          renderItem={(item, letters) => <VenueRequestCard request={item} letters={letters} />}
        />
      ) : (
        <ModerationList<Content | Reported>
          query={{ reports, hidden }[list]}
          emptyTitle={emptyTitle}
          renderItem={(item, letters) =>
            item.kind === 'venue' ? (
              <ReportedVenueCard venue={item} />
            ) : (
              <ContentCard content={item} letters={letters} />
            )
          }
        />
      )}
    </>
  );
}
