import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/** Without `knownId`, generates one id per form, so that a repeated submit creates no duplicate. */
export function useRecordId(knownId: string | undefined): string {
  const [id] = useState(() => knownId ?? generateUuid());
  return id;
}
