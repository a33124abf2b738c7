import { titleToOffer } from '@pickleball/core/replays/publicCopy';
import { resultOf } from '@pickleball/core/replays/snapshot';
import { LIMITS } from '@pickleball/core/common/limits';
import { publishSchema, type PublishRequest } from '@pickleball/core/replays/schema';
import { cleanLine } from '@pickleball/core/common/text';
import type { Match } from '@pickleball/core/scoring/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInGate } from '@/components/account/SignInGate';
import { QueryStatus } from '@/components/network/QueryStatus';
import { UnopenedRecord } from '@/components/replica/UnopenedRecord';
import { OutOfDateNotice } from './OutOfDateNotice';
import { PublishedCard } from './PublishedCard';
import { ResultPreview } from './ResultPreview';
import { UnpublishButton } from './UnpublishButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import type { HeaderProps } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { grow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useRecord } from '@/hooks/useRecord';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { errorMessage } from '@/lib/apiErrors';
import { showSuccess } from '@/lib/toast';
import { matches } from '@/slices/scoringSlice';
import { usePublicationQuery, useSetPublicationMutation, type OwnPublication } from '@/slices/replaysApi';

export function PublishScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const opened = useRecord(matches, id);
  const header: HeaderProps = { title: t('replays.publish'), backTo: `/match/${id}` };
  return (
    <SignInGate screen={header} icon="globe-outline" reason={t('replays.signInReason')}>
      {opened?.status === 'ready' ? (
        <MatchPublication match={opened.record} header={header} />
      ) : (
        <UnopenedRecord status={opened?.status} />
      )}
    </SignInGate>
  );
}

interface PublicationProps {
  match: Match;
  header: HeaderProps;
}

function MatchPublication({ match, header }: PublicationProps): ReactElement {
  const { t } = useTranslation();
  const query = usePublicationQuery(match.id);
  const publication = query.data;
  const requireSignIn = useRequireSignIn();
  const [setPublication, { isLoading, error }] = useSetPublicationMutation();
  const status = <QueryStatus query={query} rows={2} />;
  if (publication && publication.status !== 'hidden')
    return <PublishForm match={match} header={header} publication={publication} status={status} />;
  const footer = publication?.canUnpublish && (
    <UnpublishButton
      disabled={isLoading}
      onConfirm={() => requireSignIn(() => void setPublication({ matchId: match.id }))}
      large
      style={grow}
    />
  );
  return (
    <Screen {...header} footer={footer || undefined}>
      {status}
      {error !== undefined && (
        <Notice tone="error" text={errorMessage(error, 'replays')} testID="publish-error" />
      )}
      {publication && (
        <EmptyState icon="eye-off" title={t('replays.error_replay_hidden')} testID="replay-hidden" />
      )}
    </Screen>
  );
}

function PublishForm({
  match,
  header,
  publication,
  status,
}: PublicationProps & { publication: OwnPublication; status: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const [setPublication, { isLoading, error, originalArgs }] = useSetPublicationMutation();
  const result = resultOf(match);
  const published = publication.status === 'published' ? publication : undefined;
  const { replay } = publication;
  const [offeredTitle] = useState(titleToOffer(match, replay));
  const [title, setTitle] = useState(offeredTitle);
  const [savedTitle, setSavedTitle] = useState(offeredTitle);
  const [titleError, setTitleError] = useState<string>();

  function send(body?: PublishRequest): void {
    requireSignIn(async () => {
      const { data } = await setPublication({ matchId: match.id, body });
      if (data?.status !== 'published') return;
      setSavedTitle(data.title);
      if (published) showSuccess(t('replays.updated'));
    });
  }

  function publish(): void {
    const { data: body } = publishSchema.safeParse({ title });
    const problem = cleanLine(title)
      ? t('common.tooLong', { limit: LIMITS.titleLength })
      : t('common.required');
    setTitleError(body ? undefined : problem);
    if (body) send(body);
  }

  const footer = (
    <>
      {published && <UnpublishButton disabled={isLoading} onConfirm={() => send()} large style={grow} />}
      <Button
        variant={published ? 'outline' : 'filled'}
        label={t(published ? 'replays.update' : 'replays.publish')}
        busy={isLoading && originalArgs?.body !== undefined}
        disabled={isLoading}
        onPress={publish}
        large
        style={grow}
        testID="publish"
      />
    </>
  );
  return (
    <Screen {...header} footer={footer} testID="publish-screen">
      {status}
      {error !== undefined && (
        <Notice tone="error" text={errorMessage(error, 'replays')} testID="publish-error" />
      )}
      <OutOfDateNotice replay={replay} match={match} />
      {published && <PublishedCard slug={published.slug} url={published.url} />}
      <TextField
        label={t('replays.titleField')}
        defaultValue={offeredTitle}
        onChangeText={setTitle}
        error={titleError}
        selectTextOnFocus
        testID="publish-title"
      />
      <Card>
        <ResultPreview result={result} />
      </Card>
      <AppText muted>{t('replays.privacy')}</AppText>
      <DiscardGuard hasEntries={cleanLine(title) !== savedTitle} isSending={isLoading} />
    </Screen>
  );
}
