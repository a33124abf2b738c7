import type { Content, ReportedContent } from '@pickleball/core/moderation/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { PersonRow } from '@/components/account/PersonRow';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { RADIUS } from '@/constants/theme';
import { goTo } from '@/lib/navigation';
import { mediaUrl } from '@/lib/serverAddress';
import { useDismissReportsMutation, useSetHiddenMutation } from '@/slices/moderationApi';
import { MemberActions } from './MemberActions';
import { ReportReasons } from './ReportReasons';
import { VerdictButton } from './VerdictButton';

/** Something reported or hidden, with what a moderator can do about it. */
export function ContentCard({
  content,
  letters,
}: {
  content: Content | ReportedContent;
  letters?: string;
}): ReactElement {
  const { t } = useTranslation();
  const [setHidden] = useSetHiddenMutation();
  const [dismissReports] = useDismissReportsMutation();
  const { kind, id, author, title, text, photoKeys, hidden, deleted, postingStopped } = content;
  const isReported = 'reasons' in content;
  return (
    <Card testID={`moderated-${kind}`}>
      <PersonRow user={author} letters={letters}>
        <Badge label={t(`moderation.kind_${kind}`)} />
      </PersonRow>
      {Boolean(title) && (
        <AppText variant="heading" userText>
          {title}
        </AppText>
      )}
      {Boolean(text) && <AppText userText>{text}</AppText>}
      {kind === 'replay' && !hidden && (
        <Row>
          <Chip
            icon="play"
            label={t('moderation.watch')}
            onPress={() => goTo(`/replay/${id}`)}
            testID="watch-replay"
          />
        </Row>
      )}
      {photoKeys.length > 0 && (
        <Row wrap>
          {photoKeys.map((key, index) => (
            <Image
              key={key}
              source={{ uri: mediaUrl(key) }}
              accessibilityLabel={t('moderation.photo', { number: index + 1 })}
              resizeMode="contain"
              style={styles.photo}
            />
          ))}
        </Row>
      )}
      {deleted && <AppText muted>{t('moderation.deletedByAuthor')}</AppText>}
      {isReported && <ReportReasons tally={content} />}
      <MemberActions member={author} isStopped={postingStopped} startsOpen={kind === 'user'} />
      <Row>
        {isReported && <VerdictButton verdict="dismiss" send={() => dismissReports({ kind, id })} />}
        {kind !== 'user' && (
          <VerdictButton
            verdict={deleted ? 'allowAnother' : hidden ? 'restore' : 'hide'}
            send={() => setHidden({ kind, id, hidden: !hidden })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '48%', aspectRatio: 4 / 3, borderRadius: RADIUS.control },
});
