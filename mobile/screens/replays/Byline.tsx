import type { FeedEntry } from '@pickleball/core/replays/schema';
import dayjs from 'dayjs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/account/Avatar';
import { AppText } from '@/components/ui/AppText';
import { grow, Row } from '@/components/ui/Row';
import { LikeButton } from './LikeButton';

interface BylineProps {
  entry: FeedEntry;
  /** In the feed, from `distinctInitials`. */
  letters?: string;
  children?: ReactNode;
}

/** Who published a replay and when, with its heart and any further buttons. */
export function Byline({ entry, letters, children }: BylineProps): ReactElement {
  return (
    <Row>
      <Avatar user={{ displayName: entry.ownerName, avatarUrl: null }} letters={letters} size={36} />
      <View style={grow}>
        <AppText variant="label" userText numberOfLines={1} testID="replay-owner">
          {entry.ownerName}
        </AppText>
        <AppText variant="caption" muted numberOfLines={1}>
          {dayjs(entry.publishedAt).format('ll')}
        </AppText>
      </View>
      <LikeButton entry={entry} />
      {children}
    </Row>
  );
}
