import {
  ARCHIVE_BYTES,
  gatherArchive,
  readArchive,
  writeArchive,
  type Archive,
} from '@pickleball/core/replica/archive';
import { importArchive } from '@pickleball/core/replica/importArchive';
import { writeResultsCsv } from '@pickleball/core/replica/resultsCsv';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { useState } from 'react';
import type { Tone } from '@/constants/theme';
import { useServices } from '@/hooks/useStore';
import { pickFile, saveFile, type PickedFile } from '@/lib/files';
import type { Services } from '@/store';

export type Task = 'export' | 'exportCsv' | 'import';
type Outcome = { tone: Tone; text: string } | undefined;

export interface Transfer {
  running: Task | undefined;
  /** What the last task has to say. */
  outcome: Outcome;
  start(task: Task): void;
}

/** In the device's zone, and the same in every language. */
const plainTime = (time: number, pattern: string): string => dayjs(time).locale('en').format(pattern);

const sentences = (...texts: (string | false)[]): string => texts.filter(Boolean).join(' ');

const EXPORTS = {
  export: { name: 'records', extension: 'json', type: 'application/json', write: writeArchive },
  exportCsv: {
    name: 'results',
    extension: 'csv',
    type: 'text/csv',
    write: (archive: Archive) => writeResultsCsv(archive, (time) => plainTime(time, 'YYYY-MM-DD HH:mm')),
  },
};

async function exportFile({ records, sync }: Services, task: keyof typeof EXPORTS): Promise<Outcome> {
  const { name, extension, type, write } = EXPORTS[task];
  const atHand = await gatherArchive(records);
  const { archive, leftOut, lacksHistory } = atHand.lacksHistory
    ? await sync.now().then(() => gatherArchive(records))
    : atHand;
  const isEmpty = archive.match.length + archive.session.length === 0;
  if (!isEmpty)
    await saveFile(
      `pickleball-${name}-${plainTime(Date.now(), 'YYYY-MM-DD')}.${extension}`,
      type,
      write(archive),
    );
  const warning = sentences(
    lacksHistory && t(isEmpty ? 'replica.historyFailed' : 'replica.exportIncomplete'),
    leftOut > 0 && t('replica.leftOut', { number: leftOut }),
  );
  if (warning) return { tone: 'warning', text: warning };
  return isEmpty ? { tone: 'info', text: t('replica.nothingToExport') } : undefined;
}

async function importFile({ records, sync }: Services, file: PickedFile): Promise<Outcome> {
  const archive =
    file.size > ARCHIVE_BYTES ? 'tooLarge' : await readArchive(await file.text(), records.device);
  if (typeof archive === 'string')
    return { tone: 'error', text: t(`replica.import_${archive}`, { megabytes: ARCHIVE_BYTES / 1e6 }) };
  const counts = await importArchive(records, archive);
  void sync.now();
  return {
    tone: 'success',
    text: sentences(t('replica.imported', counts), counts.copies > 0 && t('replica.importedCopies', counts)),
  };
}

export function useTransfer(): Transfer {
  const services = useServices();
  const [state, setState] = useState<Partial<Pick<Transfer, 'running' | 'outcome'>>>({});

  async function perform(task: Task): Promise<Outcome> {
    // Not yet running while the picker is open, since older browsers never say that it was closed.
    const file = task === 'import' ? await pickFile() : undefined;
    setState({ running: task });
    return task === 'import' ? file && importFile(services, file) : exportFile(services, task);
  }

  return {
    running: state.running,
    outcome: state.outcome,
    start: (task) =>
      void perform(task)
        .catch((): Outcome => ({
          tone: 'error',
          text: t(task === 'import' ? 'replica.importFailed' : 'replica.exportFailed'),
        }))
        .then((outcome) => setState({ outcome })),
  };
}
