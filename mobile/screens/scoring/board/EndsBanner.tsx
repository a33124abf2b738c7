import { boardView } from '@pickleball/core/scoring/boardView';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { preferencesChanged } from '@/slices/preferencesSlice';
import { matches } from '@/slices/scoringSlice';
import type { AppThunk } from '@/store';
import { BoardText } from './BoardText';

export function dismissEndsBanner(matchId: string): AppThunk {
  return (dispatch) => {
    const match = dispatch(matches.held(matchId));
    if (match) dispatch(preferencesChanged({ dismissedBannerAt: boardView(match).decidedAt ?? 0 }));
  };
}

interface EndsBannerProps {
  scale: number;
  /** Room for what is drawn over its ends. */
  left?: number;
  right?: number;
  /** Puts the message and "We stay" on one line, this far apart. */
  around?: number;
  onDismiss?(): void;
  onStay?(): void;
}

/** Lies behind the whole of a bar, so that it is as wide as the board and covers nothing. */
export function EndsBanner({ scale, left, right, around, onDismiss, onStay }: EndsBannerProps): ReactElement {
  const { t } = useTranslation();
  const { fill, text } = useTheme().banner;
  const isOneLine = around !== undefined;
  const ends = { paddingLeft: left ?? MIN_TOUCH, paddingRight: right ?? MIN_TOUCH };
  const banner = {
    testID: 'ends-banner',
    style: [
      styles.banner,
      ends,
      {
        backgroundColor: fill,
        borderColor: text,
        borderRadius: RADIUS.control * scale,
      },
      !isOneLine && onStay && { paddingBottom: Math.max(MIN_TOUCH, MIN_TOUCH * scale) + 4 * scale },
    ],
  };
  const message = (
    <View
      style={[styles.message, { gap: 4 * scale }, isOneLine && { width: '50%', paddingRight: around / 2 }]}
    >
      <BoardText size={(isOneLine ? 25 : 21) * scale} color={text}>
        {t('scoring.endsSwitched')}
      </BoardText>
      {onDismiss && <Icon name="close" size={14 * scale} color={text} />}
    </View>
  );
  return (
    <View style={[StyleSheet.absoluteFill, isOneLine ? styles.inTopBar : styles.inStrip]}>
      {onDismiss ? (
        <Touchable {...banner} onPress={onDismiss}>
          {message}
        </Touchable>
      ) : (
        <View {...banner}>{message}</View>
      )}
      {onStay && (
        <View
          style={[
            styles.choice,
            isOneLine
              ? { top: 0, left: '50%', paddingLeft: around / 2, paddingRight: 2 * MIN_TOUCH }
              : [ends, { bottom: 6 * scale }],
          ]}
        >
          <Touchable
            onPress={onStay}
            style={[
              styles.stay,
              {
                height: Math.max(MIN_TOUCH, 40 * scale),
                paddingHorizontal: 16 * scale,
                backgroundColor: text,
              },
            ]}
            testID="we-stay"
          >
            <BoardText size={17 * scale} color={fill}>
              {t('scoring.weStay')}
            </BoardText>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inTopBar: { bottom: 3 },
  inStrip: { top: 2, bottom: 2 },
  banner: { flex: 1, justifyContent: 'center', borderWidth: 1 },
  message: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  choice: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  stay: { justifyContent: 'center', borderRadius: RADIUS.pill },
});
