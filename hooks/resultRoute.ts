import { router, type Href } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";

type RouteRequest<Input, Result> = {
  input: Input;
  /** Resolves the caller's `open`. Close the screen first, since the caller may open another. */
  resolve(result: Result | null): void;
};

/**
 * Declares a route that is called like an async function: it takes an `Input` that does not fit in
 * a URL, and returns a `Result`, or `null` when the user leaves without one.
 */
export function createResultRoute<Input, Result>(href: Href) {
  const useRequestStore = create<{ request: RouteRequest<Input, Result> | null }>(() => ({
    request: null,
  }));

  function open(input: Input): Promise<Result | null> {
    useRequestStore.getState().request?.resolve(null);
    return new Promise((resolve) => {
      useRequestStore.setState({ request: { input, resolve } });
      router.navigate(href);
    });
  }

  /** For the route's own screen. `null` when a link opened the route instead of `open`. */
  function useRequest(): RouteRequest<Input, Result> | null {
    const request = useRequestStore((state) => state.request);
    useEffect(
      () => () => {
        // Deferred, so that a screen can close itself and then resolve after an `await`.
        setTimeout(() => request?.resolve(null));
        if (useRequestStore.getState().request === request)
          useRequestStore.setState({ request: null });
      },
      [request],
    );
    return request;
  }

  return { open, useRequest };
}
