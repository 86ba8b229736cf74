import { useMemo, useState } from 'react';

import { useToday } from '@app/data/hooks';
import type { ImportPreview, RowError } from '@app/data/imports';
import { isNewImport, useImportKeys } from '@app/data/inventory';
import { groupByItemId, type Item } from '@app/domain/records';
import { getItemCover, type ItemCover } from '@app/domain/warranties';

type SectionName = 'rejectedRows' | 'newItems';

type PreviewCell =
  | { type: 'rowError'; rowError: RowError }
  | { type: 'item'; item: Item; cover: ItemCover };

export type PreviewEntry =
  | { type: 'header'; section: SectionName; count: number }
  | (PreviewCell & { isFirst: boolean; isLast: boolean });

function buildSection(
  section: SectionName,
  count: number,
  cells: PreviewCell[],
): PreviewEntry[] {
  const entries = cells.map((cell, index) => ({
    ...cell,
    isFirst: index === 0,
    isLast: index === cells.length - 1,
  }));
  return count > 0 ? [{ type: 'header', section, count }, ...entries] : [];
}

export function usePreviewEntries(preview: ImportPreview): {
  entries: PreviewEntry[];
  newItemCount: number;
} {
  const today = useToday();
  // Read once, so that rows do not leave the list while the import saves them.
  const [importKeys] = useState(useImportKeys());

  return useMemo(() => {
    const warrantiesByItemId = groupByItemId(preview.warranties);
    const rejectedRowCount = new Set(preview.rowErrors.map(({ row }) => row))
      .size;
    const errorCells = preview.rowErrors.map((rowError): PreviewCell => ({
      type: 'rowError',
      rowError,
    }));
    const itemCells = preview.items
      .filter(item => isNewImport(item, importKeys))
      .map((item): PreviewCell => ({
        type: 'item',
        item,
        cover: getItemCover(warrantiesByItemId.get(item.id) ?? [], today),
      }));
    return {
      entries: [
        ...buildSection('rejectedRows', rejectedRowCount, errorCells),
        ...buildSection('newItems', itemCells.length, itemCells),
      ],
      newItemCount: itemCells.length,
    };
  }, [preview, importKeys, today]);
}
