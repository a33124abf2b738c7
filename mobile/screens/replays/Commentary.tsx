import { remarksBy } from '@pickleball/core/replays/commentary';
import type { Scene } from '@pickleball/core/replays/script';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/theme';
import type { Lineup } from '@/screens/scoring/matchText';
import { remarkText } from './remarkText';

const THREE_LINES = 66;

interface CommentaryProps {
  match: Lineup;
  scene: Scene;
  time: number;
}

/** Its height is fixed, so that the court stays put as remarks come and go. The latest is always in view. */
export function Commentary({ match, scene, time }: CommentaryProps): ReactElement {
  const { t } = useTranslation();
  const box = useRef<ScrollView>(null);
  const remarks = remarksBy(scene.remarks, time - scene.start);
  return (
    <Card>
      <ScrollView
        ref={box}
        tabIndex={0}
        nestedScrollEnabled
        aria-live="polite"
        role="log"
        aria-label={t('replays.commentary')}
        style={styles.box}
        contentContainerStyle={styles.remarks}
        onContentSizeChange={() => box.current?.scrollToEnd({ animated: false })}
        testID="commentary"
      >
        {remarks.map((remark, index) => (
          <AppText key={remark.kind} variant="strong" muted={index < remarks.length - 1}>
            {remarkText(match, scene.rally, remark)}
          </AppText>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { height: THREE_LINES },
  remarks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.l },
});
