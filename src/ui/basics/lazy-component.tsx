import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

/**
 * A component whose code loads on first use. `React.lazy` would hold its fallback for 300 ms
 * however fast the code came, and would never retry a load that failed for lack of signal.
 */
export function lazyComponent<Module, Props extends object>(
  load: () => Promise<Module>,
  pick: (module: Module) => ComponentType<Props>,
  fallback: ReactNode = null,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  const fetchComponent = async (): Promise<ComponentType<Props>> => (loaded = pick(await load()));

  return function LazyComponent(props: Props): ReactNode {
    const [{ Component, error }, setResult] = useState<{
      Component?: ComponentType<Props>;
      error?: unknown;
    }>({ Component: loaded });
    useEffect(() => {
      if (Component) return;
      fetchComponent().then(
        (fetched) => setResult({ Component: fetched }),
        (failure: unknown) => setResult({ error: failure }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : fallback;
  };
}
