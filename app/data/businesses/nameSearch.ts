import { useEffect, useState } from 'react';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getResponseData } from '@app/api/client';
import { useApi } from '@app/data/hooks';
import { countCodePoints } from '@app/domain/text';

import { businessKeys } from './keys';

const MIN_NAME_LENGTH = 2;
const DEBOUNCE_DELAY_MS = 250;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

export function useBusinessNameSearch(text: string) {
  const api = useApi();
  const name = useDebouncedText(text.trim());
  const isSearchable = countCodePoints(name) >= MIN_NAME_LENGTH;
  return useQuery({
    queryKey: businessKeys.nameSearch(name),
    queryFn: ({ signal }) =>
      getResponseData(
        api.GET('/businesses/by-name', { params: { query: { name } }, signal }),
      ),
    select: list => list.businesses,
    enabled: isSearchable,
    placeholderData: isSearchable ? keepPreviousData : undefined,
  });
}
