import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

/** The start of a list inside a scrolling page, which cannot be drawn lazily, and a button for the rest. */
export function useFirstRows<Row>(rows: Row[], count: number): [shown: Row[], moreButton: ReactNode] {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (showsAll || rows.length <= count) return [rows, null];
  const moreButton = (
    <Button
      variant="text"
      icon="chevron-down"
      label={t('plans.more')}
      onPress={() => setShowsAll(true)}
      testID="show-more"
    />
  );
  return [rows.slice(0, count), moreButton];
}
