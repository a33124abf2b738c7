import type { ModerationPage } from '@pickleball/core/moderation/schema';
import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatus } from '@/components/network/QueryStatus';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

interface ModerationListProps<Item> {
  query: ComponentProps<typeof QueryStatus>['query'] & {
    data?: { pages: ModerationPage<Item>[] };
    hasNextPage: boolean;
    fetchNextPage(): unknown;
  };
  emptyTitle: string;
  renderItem(item: Item): ReactElement;
}

export function ModerationList<Item extends { id: string }>({
  query,
  emptyTitle,
  renderItem,
}: ModerationListProps<Item>): ReactElement {
  const { t } = useTranslation();
  // Pages overlap when the list grew between two requests.
  const items = new Map(query.data?.pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  return (
    <>
      <QueryStatus query={query} />
      {query.data && items.size === 0 && (
        <EmptyState icon="checkmark-done" title={emptyTitle} testID="nothing-listed" />
      )}
      {[...items].map(([id, item]) => (
        <Fragment key={id}>{renderItem(item)}</Fragment>
      ))}
      {query.hasNextPage && (
        <Button
          variant="soft"
          label={t('moderation.more')}
          busy={query.isFetching}
          onPress={() => void query.fetchNextPage()}
          testID="show-more"
        />
      )}
    </>
  );
}
