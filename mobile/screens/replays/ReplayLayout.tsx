import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { HeaderProps } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';

type Parts = Record<'about' | 'score' | 'court' | 'commentary' | 'controls' | 'flow', ReactNode>;

/** Keeps the whole court, the commentary and the controls in the window. What is left over scrolls. */
export function ReplayLayout({ header, ...parts }: Parts & { header: HeaderProps }): ReactElement {
  const { about, score, court, commentary, controls, flow } = parts;
  const { width, height } = useWindowDimensions();
  const [room, setRoom] = useState<number>();
  if (width > height)
    return (
      <Screen {...header} scroll={false} testID="replay">
        <View style={styles.columns}>
          <View style={[styles.stack, styles.stage]}>
            {court}
            <Row>{controls}</Row>
          </View>
          <ScrollView
            style={styles.side}
            contentContainerStyle={[styles.stack, styles.sideContent]}
            tabIndex={0}
          >
            {commentary}
            {score}
            {about}
            {flow}
          </ScrollView>
        </View>
      </Screen>
    );
  return (
    <Screen {...header} scroll={false} footer={<Row style={styles.stage}>{controls}</Row>} testID="replay">
      <ScrollView onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)} tabIndex={0}>
        <View style={[styles.stack, { minHeight: room }]}>
          {about}
          {score}
          {court}
          {commentary}
        </View>
        <View style={styles.stack}>{flow}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { padding: SPACE.s, gap: SPACE.s },
  columns: { flex: 1, flexDirection: 'row' },
  stage: { flex: 1, minWidth: 0 },
  side: { width: '38%', maxWidth: 420, flexGrow: 0, flexShrink: 0 },
  sideContent: { paddingLeft: 0 },
});
