import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useShowToast } from '../contexts/ToastContext';
import { DomainError } from '../domain/errors';
import type { OpDraft } from '../domain/sync/protocol';
import { describeError } from '../lib/format/errors';

interface CommitOptions {
  /** Shows the toast in a later task, so that a control which shows the change itself is painted first. */
  defersToast?: boolean;
}

/** With `undoMessage`, a toast shows it and offers Undo. Resolves false, after showing why, if nothing was stored. */
export type Commit = (drafts: OpDraft[], undoMessage?: string, options?: CommitOptions) => Promise<boolean>;

function isEmptyUpdate({ op, payload }: OpDraft): boolean {
  return op === 'update' && Object.keys(payload).every((field) => field === 'id');
}

/** How screens change synced rows. One call is one user action, online or not. One that changes nothing is skipped. */
export function useCommit(): Commit {
  const session = useHouseholdSession();
  const showToast = useShowToast();
  const { t } = useTranslation();

  return useCallback(
    async function commit(drafts: OpDraft[], undoMessage?: string, options?: CommitOptions): Promise<boolean> {
      if (drafts.every(isEmptyUpdate)) return true;
      try {
        const { undoDrafts } = await session.commit(drafts);
        if (!undoMessage) return true;
        const toast = {
          message: undoMessage,
          action: { label: t('common.undo'), onPress: () => void commit(undoDrafts) },
        };
        if (options?.defersToast) setTimeout(() => showToast(toast));
        else showToast(toast);
        return true;
      } catch (error) {
        showToast({ message: error instanceof DomainError ? describeError(error) : t('errors.storage_failed') });
        return false;
      }
    },
    [session, showToast, t],
  );
}
