import type { Target } from '@pickleball/core/moderation/schema';
import { useState, type ReactElement } from 'react';
import { ReportFlag } from './ReportFlag';
import { ReportSheet } from './ReportSheet';

/** A flag beside someone else's content. A replay's `id` is its slug. Blocking or hiding refetches what is on screen. */
export function ReportButton(target: Target): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ReportFlag onPress={() => setOpen(true)} />
      {isOpen && <ReportSheet target={target} onClose={() => setOpen(false)} />}
    </>
  );
}
