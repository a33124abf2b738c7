import type { PublicUser } from '@pickleball/core/account/schema';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { AppText } from '@/components/ui/AppText';
import { grow, Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/theme';

interface PersonRowProps {
  user: PublicUser & { label?: string };
  letters?: string;
  detail?: string;
  /** Goes at the end of the row. */
  children?: ReactNode;
  testID?: string;
}

export function PersonRow({ user, letters, detail, children, testID }: PersonRowProps): ReactElement {
  return (
    <Row style={{ gap: SPACE.m }} testID={testID}>
      <Avatar user={user} letters={letters} />
      <View style={grow}>
        <AppText variant="strong" userText numberOfLines={2} testID="person-name">
          {user.label ?? user.displayName}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" muted>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}
