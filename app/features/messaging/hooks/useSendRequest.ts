import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { useAppDispatch } from '@app/data/hooks';
import { enqueueMessage } from '@app/data/messaging';
import { useUser } from '@app/data/session';
import type { Business } from '@app/domain/businesses';
import {
  buildRequestBody,
  createItemSnapshot,
  type RequestItem,
} from '@app/domain/threads';

import type { RequestFormValues } from '../forms/requestForm';
import { getNewPhone } from '../forms/sharingForm';

interface RequestSender {
  threadId: string;
  sendRequest: (item: RequestItem, values: RequestFormValues) => Promise<void>;
}

export function useSendRequest(business: Business): RequestSender {
  const dispatch = useAppDispatch();
  const user = useUser();
  // The ids last as long as the form, so a second submit is idempotent.
  const [threadId] = useState(() => generateUuid());
  const [messageId] = useState(() => generateUuid());

  function sendRequest(
    item: RequestItem,
    values: RequestFormValues,
  ): Promise<void> {
    const { issue, notes, photos, includeSerial, sharePhone, shareEmail } =
      values;
    return dispatch(
      enqueueMessage({
        id: messageId,
        threadId,
        body: buildRequestBody(issue, notes),
        photos,
        request: {
          businessName: business.name,
          newPhone: getNewPhone(values, user),
          body: {
            businessId: business.id,
            itemId: item.id,
            itemSnapshot: createItemSnapshot(item, {
              warrantyStatus: item.warrantyStatus,
              issue,
              includeSerial,
            }),
            includeSerial,
            sharePhone,
            shareEmail,
          },
        },
      }),
    );
  }

  return { threadId, sendRequest };
}
