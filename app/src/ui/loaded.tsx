import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './empty-state';
import { ScreenSkeleton } from './skeleton';

interface Props<T> {
  query: Pick<UseQueryResult<T>, 'data' | 'isError'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** A query's data once it is read; until then a skeleton, or the failure with a way to retry. */
export function Loaded<T>({
  query: { data, isError, refetch },
  skeleton = <ScreenSkeleton hero />,
  children,
}: Props<T>): ReactNode {
  if (data !== undefined) return children(data);
  return isError ? <ErrorState onRetry={() => void refetch()} /> : skeleton;
}
