import { profileChangeSchema, type ProfileChange, type User } from '@pickleball/core/account/schema';
import { LIMITS } from '@pickleball/core/common/limits';
import { cleanLine } from '@pickleball/core/common/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/account/Avatar';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DiscardDialog, StillSending } from '@/components/ui/DiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { grow, Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { useFailure } from '@/hooks/useFailure';
import { errorCode, errorMessage } from '@/lib/apiErrors';
import { pickPhotos, type PickedPhoto } from '@/lib/photoPicker';
import { useChangeProfileMutation, useLazyOwnProfileQuery } from '@/slices/accountApi';
import { useUploadPhotoMutation } from '@/slices/mediaApi';

export function ProfileSheet({ user, onClose }: { user: User; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [changeProfile] = useChangeProfileMutation();
  const [readProfile] = useLazyOwnProfileQuery();
  const [name, setName] = useState(user.displayName);
  /** Null removes the photo, and undefined leaves it. */
  const [photo, setPhoto] = useState<PickedPhoto | null>();
  /** The profile that the edit builds on. The member's own may change under the open sheet. */
  const [seen, setSeen] = useState(user);
  const [openingName] = useState(user.displayName);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [failure, setFailure] = useFailure();
  const [isLeaving, setLeaving] = useState(false);
  const [isSending, setSending] = useState(false);
  const isRenamed = name !== openingName;
  const hasChanges = isRenamed || photo !== undefined;
  const hasPhoto = photo === undefined ? user.avatarUrl !== null : photo !== null;
  // Only what was changed here is sent, so a new photo cannot undo a rename made elsewhere.
  const parsed = profileChangeSchema.safeParse(isRenamed ? { displayName: name } : {});
  const nameProblem = cleanLine(name)
    ? t('common.tooLong', { limit: LIMITS.nameLength })
    : t('common.required');

  function changePhoto(picked: PickedPhoto | null): void {
    setPhoto(picked);
    setFailure(undefined);
  }

  async function save(): Promise<void> {
    setSubmitted(true);
    setFailure(undefined);
    if (!parsed.success) return;
    setSending(true);
    try {
      const avatarKey: ProfileChange['avatarKey'] = photo && (await uploadPhoto(photo).unwrap()).key;
      await changeProfile({ ...parsed.data, avatarKey, seen }).unwrap();
      onClose();
    } catch (error) {
      if (errorCode(error) === 'profile_changed') setSeen((await readProfile()).data ?? seen);
      setFailure(error);
      setSending(false);
      setLeaving(false);
    }
  }

  // A phone's sheet reports a swipe only once it is gone, so it makes way for the question and comes back after it.
  if (isLeaving && isSending) return <StillSending />;
  if (isLeaving) return <DiscardDialog onConfirm={onClose} onCancel={() => setLeaving(false)} />;
  return (
    <Sheet
      title={t('account.editProfile')}
      onClose={hasChanges ? () => setLeaving(true) : onClose}
      testID="profile-sheet"
    >
      <OfflineBanner />
      <Row style={{ gap: SPACE.l }}>
        <Avatar user={hasPhoto ? user : { ...user, avatarUrl: null }} previewUri={photo?.uri} size={96} />
        <View style={[grow, { gap: SPACE.s }]}>
          <Button
            variant="soft"
            icon="image"
            label={t('account.choosePhoto')}
            onPress={() => void pickPhotos().then(([picked]) => picked && changePhoto(picked))}
            testID="choose-avatar"
          />
          {hasPhoto && (
            <Button
              variant="text"
              label={t('account.removePhoto')}
              onPress={() => changePhoto(null)}
              testID="remove-avatar"
            />
          )}
        </View>
      </Row>
      <TextField
        label={t('account.name')}
        defaultValue={name}
        onChangeText={setName}
        onSubmitEditing={() => void save()}
        autoComplete="name"
        returnKeyType="done"
        error={wasSubmitted && !parsed.success ? nameProblem : undefined}
        testID="profile-name"
      />
      <AppText variant="caption" muted>
        {t('account.visibility')}
      </AppText>
      {failure !== undefined && <Notice tone="error" text={errorMessage(failure)} testID="profile-error" />}
      <Button
        large
        once
        label={t('common.save')}
        busy={isSending}
        onPress={() => void save()}
        testID="save-profile"
      />
    </Sheet>
  );
}
