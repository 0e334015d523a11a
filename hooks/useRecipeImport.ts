import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { useHouseholdSession } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { DomainError } from '../domain/errors';
import { countRemainingImports } from '../domain/recipes/quota';
import type { RecipePreview } from '../domain/recipes/types';
import { saveImportedRecipe, type ImportedRecipe } from '../lib/recipes/saveImportedRecipe';
import { useHousehold } from './useHousehold';
import { useNow } from './useNow';
import { useRowSelector } from './useRows';

const previewReplySchema = z.object({ title: z.string(), source_url: z.string() });

/** Infinity on the premium plan. */
export function useRemainingImportCount(): number {
  const household = useHousehold();
  const now = useNow();
  return useRowSelector((rows) => countRemainingImports(rows, household, now));
}

/** The two requests of an import. Either calls `onQuotaSpent` when the server answers 402. */
export function useRecipeImport(onQuotaSpent: () => void) {
  const { api } = useSession();
  const { createId } = useServices();
  const session = useHouseholdSession();

  function handleError(error: Error): void {
    if (error instanceof DomainError && error.status === 402) onQuotaSpent();
  }

  const previewRequest = useMutation({
    mutationFn: (url: string) =>
      api.request<RecipePreview>('POST', '/recipes/import', { body: { url }, replySchema: previewReplySchema }),
    onError: handleError,
  });
  const saveRequest = useMutation({
    mutationFn: (recipe: ImportedRecipe) =>
      saveImportedRecipe({ api, createId, householdId: session.householdId }, recipe),
    // The row arrives by a pull, which may be waiting to retry.
    onSuccess: () => session.resumeSync(),
    onError: handleError,
  });
  return { previewRequest, saveRequest };
}
