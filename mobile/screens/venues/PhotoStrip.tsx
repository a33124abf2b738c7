import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { mediaUrl } from '@/lib/serverAddress';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  photoKeys: string[];
  size: number;
  testID: string;
}

/** Thumbnails that open full size. */
export function PhotoStrip({ photoKeys, size, testID }: PhotoStripProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number>();
  if (photoKeys.length === 0) return null;
  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
        {photoKeys.map((key, index) => (
          <Touchable
            key={key}
            aria-label={t('venues.photo', { number: index + 1, total: photoKeys.length })}
            onPress={() => setOpened(index)}
            testID={testID}
          >
            <Image source={{ uri: mediaUrl(key) }} style={[styles.photo, { width: size, height: size }]} />
          </Touchable>
        ))}
      </ScrollView>
      {opened !== undefined && opened < photoKeys.length && (
        <PhotoViewer
          photoKeys={photoKeys}
          index={opened}
          onShow={setOpened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: { gap: SPACE.s },
  photo: { borderRadius: RADIUS.control, backgroundColor: theme.skeleton },
}));
