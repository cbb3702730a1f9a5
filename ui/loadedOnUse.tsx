import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';

let screens = 0;

/**
 * A screen whose code loads when it is first shown. React's `lazy` would do, but Suspense holds
 * content back for 300 ms however soon it is ready.
 */
export function loadedOnUse<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  const code = {
    queryKey: ['screen', screens++],
    queryFn: load,
    staleTime: Infinity,
    throwOnError: true,
  };
  return function LoadedOnUse(props: Props) {
    const Screen = useQuery(code).data?.default;
    return Screen ? <Screen {...props} /> : null;
  };
}
