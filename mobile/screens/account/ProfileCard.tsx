import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/account/Avatar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { grow, Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useStore';
import { ProfileSheet } from './ProfileSheet';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { signInPrompt } = useServices();
  const { user, isExpired } = useAccount();
  const [editedUserId, setEditedUserId] = useState<string | null>(null);
  return (
    <Card style={{ padding: SPACE.l, gap: SPACE.m }}>
      {user ? (
        <Row style={{ gap: SPACE.m }}>
          <Avatar user={user} size={64} testID="my-avatar" />
          <AppText variant="title" userText style={grow} testID="my-name">
            {user.displayName}
          </AppText>
          <IconButton
            icon="create-outline"
            label={t('account.editProfile')}
            onPress={() => setEditedUserId(user.id)}
            testID="edit-profile"
          />
        </Row>
      ) : (
        <View>
          <AppText variant="heading">{t('account.pitch')}</AppText>
          <AppText muted>{t('account.pitchDetail')}</AppText>
        </View>
      )}
      {isExpired && <Notice text={t('account.error_unauthorized')} testID="sign-in-expired" />}
      {(!user || isExpired) && (
        <Button label={t('account.signIn')} onPress={() => void signInPrompt.open()} testID="open-sign-in" />
      )}
      {user?.id === editedUserId && <ProfileSheet user={user} onClose={() => setEditedUserId(null)} />}
    </Card>
  );
}
