import type { PublicUser } from '@pickleball/core/account/schema';
import type { MemberAction } from '@pickleball/core/moderation/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useActOnMemberMutation } from '@/slices/moderationApi';
import { VerdictButton } from './VerdictButton';

interface MemberActionsProps {
  member: PublicUser;
  isStopped: boolean;
  startsOpen: boolean;
}

/** What a moderator can do about a reported member, or the author of a post. */
export function MemberActions({ member, isStopped, startsOpen }: MemberActionsProps): ReactElement {
  const { t } = useTranslation();
  const [actOnMember] = useActOnMemberMutation();
  const [isOpen, setOpen] = useState(startsOpen);
  const button = (action: MemberAction): ReactElement => (
    <VerdictButton verdict={action} send={() => actOnMember({ id: member.id, action })} />
  );

  if (!isOpen)
    return (
      <Row>
        <Chip
          icon="person-outline"
          label={t('moderation.manageMember')}
          onPress={() => setOpen(true)}
          testID="manage-member"
        />
      </Row>
    );
  return (
    <>
      {isStopped && <Notice icon="ban" text={t('moderation.stopPostingDone')} testID="posting-stopped" />}
      <Row>
        {button('resetName')}
        {member.avatarUrl !== null && button('resetAvatar')}
      </Row>
      <Row>{button(isStopped ? 'allowPosting' : 'stopPosting')}</Row>
      <AppText variant="caption" muted>
        {t('moderation.stopPostingDetail')}
      </AppText>
    </>
  );
}
