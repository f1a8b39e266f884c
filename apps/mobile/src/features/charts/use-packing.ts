import { useQuery } from '@tanstack/react-query';

type Packing = typeof import('./packing');

export function loadPacking(): Promise<Packing> {
  return import('./packing');
}

/** The link and export formats, once their code has loaded. */
export function usePacking(): Packing | undefined {
  return useQuery({
    queryKey: ['packing'],
    queryFn: loadPacking,
    networkMode: 'always',
    staleTime: Number.POSITIVE_INFINITY,
    structuralSharing: false,
    throwOnError: true,
  }).data;
}
