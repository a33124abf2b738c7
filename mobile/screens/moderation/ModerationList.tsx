import type { PublicUser } from '@pickleball/core/account/schema';
import type { ModerationPage } from '@pickleball/core/moderation/schema';
import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatus } from '@/components/network/QueryStatus';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { initialsById } from '@/lib/initials';

interface ModerationListProps<Item> {
  query: ComponentProps<typeof QueryStatus>['query'] & {
    data?: { pages: ModerationPage<Item>[] };
    hasNextPage: boolean;
    fetchNextPage(): unknown;
  };
  emptyTitle: string;
  /** `letters` are its author's initials. */
  renderItem(item: Item, letters?: string): ReactElement;
}

export function ModerationList<Item extends { id: string; author?: PublicUser }>({
  query,
  emptyTitle,
  renderItem,
}: ModerationListProps<Item>): ReactElement {
  const { t } = useTranslation();
  // Pages overlap when the list grew between two requests.
  const items = new Map(query.data?.pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  const letters = initialsById([...items.values()].flatMap(({ author }) => author ?? []));
  return (
    <>
      <QueryStatus query={query} />
      {query.data && items.size === 0 && (
        <EmptyState icon="checkmark-done" title={emptyTitle} testID="nothing-listed" />
      )}
      {[...items].map(([id, item]) => (
        <Fragment key={id}>{renderItem(item, item.author && letters.get(item.author.id))}</Fragment>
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
