import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { grow } from '@/components/ui/Row';
import { mediaUrl } from '@/lib/serverAddress';
import { FullSheet } from './FullSheet';

interface PhotoViewerProps {
  photoKeys: string[];
  index: number;
  onShow(index: number): void;
  onClose(): void;
}

export function PhotoViewer({ photoKeys, index, onShow, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const total = photoKeys.length;
  return (
    <FullSheet
      title={t('venues.photo', { number: index + 1, total })}
      onClose={onClose}
      testID="photo-viewer"
      footer={
        total > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label={t('venues.previousPhoto')}
              onPress={() => onShow((index + total - 1) % total)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('venues.nextPhoto')}
              onPress={() => onShow((index + 1) % total)}
              testID="next-photo"
            />
          </>
        )
      }
    >
      <Image source={{ uri: mediaUrl(photoKeys[index]!) }} resizeMode="contain" style={grow} />
    </FullSheet>
  );
}
