import type { PublicUser } from '@pickleball/core/account/schema';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/hooks/useTheme';
import { initials } from '@/lib/initials';
import { serverUrl } from '@/lib/serverAddress';

interface AvatarProps {
  user: Pick<PublicUser, 'displayName' | 'avatarUrl'>;
  /** A photo on the device, shown in place of the user's. */
  previewUri?: string;
  /** In a list, from `distinctInitials`. */
  letters?: string;
  size?: number;
  testID?: string;
}

/** Decoration beside a name. The initials show until the photo covers them, and so also when it cannot load. */
export function Avatar({ user, previewUri, letters, size = 40, testID }: AvatarProps): ReactElement {
  const { fill, text } = useTheme().tints.info;
  const uri = previewUri ?? (user.avatarUrl && serverUrl(user.avatarUrl));
  return (
    <View
      aria-hidden
      testID={testID}
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor: fill }]}
    >
      <AppText
        variant="strong"
        userText
        allowFontScaling={false}
        color={text}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {letters ?? initials(user.displayName)}
      </AppText>
      {uri !== null && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
