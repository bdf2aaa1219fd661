import { useQuery } from '@tanstack/react-query';
import { getPostcode } from '../services/postcodeService';
import { queryKeys } from './queryKeys';

const POSTCODE_DIGIT_COUNT = 5;

function isCompletePostcode(text) {
  return text.replace(/\D/g, '').length >= POSTCODE_DIGIT_COUNT;
}

/** Looks `text` up once it has enough digits. The server ignores spaces and a prefix like "D-". */
export function usePostcode(text) {
  const postcode = text.trim();
  return useQuery({
    queryKey: queryKeys.postcode(postcode),
    queryFn: () => getPostcode(postcode),
    enabled: isCompletePostcode(postcode),
    staleTime: Infinity,
    refetchOnWindowFocus: true,
  });
}
