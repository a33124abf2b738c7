import { remarksBy } from '@pickleball/core/replays/commentary';
import type { Scene } from '@pickleball/core/replays/script';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Lineup } from '@/screens/scoring/matchText';
import { remarkText } from './remarkText';

const LINE_HEIGHT = 22;

interface CommentaryProps {
  match: Lineup;
  scene: Scene;
  time: number;
  /** Lines of room to keep, so that what is below stays put as remarks come and go. */
  lines: number;
}

export function Commentary({ match, scene, time, lines }: CommentaryProps): ReactElement {
  const { t } = useTranslation();
  const remarks = remarksBy(scene.remarks, time - scene.start);
  return (
    <Card>
      <View
        aria-live="polite"
        role="log"
        aria-label={t('replays.commentary')}
        style={{ minHeight: lines * LINE_HEIGHT }}
        testID="commentary"
      >
        {remarks.map((remark, index) => (
          <AppText key={remark.kind} variant="strong" muted={index < remarks.length - 1}>
            {remarkText(match, scene.rally, remark)}
          </AppText>
        ))}
      </View>
    </Card>
  );
}
