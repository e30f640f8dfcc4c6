import { keepPreviousData, useQuery, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { createContext, use } from "react";
import type { AccountStore, StoreChange, StoreTopic } from "@/db/accountStore";
import type { DateRange } from "@/domain/calendarDate";
import { useSession } from "./contexts";

/** What a query reads. A change to one of `topics`, within `dates` if given, makes it stale. */
type StoreDependencies = { topics: StoreTopic[]; dates?: DateRange };

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: StoreDependencies;
  }
}

type StoreQueryOptions<Data> = StoreDependencies & {
  /** Identifies the query together with `dates`. */
  key: QueryKey;
  read(store: AccountStore): Promise<Data>;
  /** Keeps the last key's data on screen while the next key loads. */
  keepsPreviousData?: boolean;
  /** Drops the result on unmount, so that a form never takes its initial values from a stale one. */
  isUncached?: boolean;
};

/** False inside a hidden tab: its queries go stale, and refetch only when the tab is shown again. */
export const IsSubscribedContext = createContext(true);

/** Reads from the local store, and reads again whenever a write or a sync affects the result. */
export function useStoreQuery<Data>(options: StoreQueryOptions<Data>) {
  const { key, topics, dates, read, keepsPreviousData, isUncached } = options;
  const { store } = useSession();
  return useQuery({
    queryKey: [...key, dates],
    queryFn: () => read(store),
    meta: { topics, dates },
    staleTime: Infinity,
    gcTime: isUncached ? 0 : 60_000,
    subscribed: use(IsSubscribedContext),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export type QueryStatus = { isError: boolean; refetch(): unknown };

/** The status of a result that needs all of `queries`. */
export function combineQueryStatuses(queries: QueryStatus[]): QueryStatus {
  return {
    isError: queries.some((query) => query.isError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

function isAffectedBy({ topics, dates }: StoreDependencies, change: StoreChange): boolean {
  if (!topics.some((topic) => change.topics.includes(topic))) return false;
  return (
    !dates || !change.dates || (change.dates.from <= dates.to && change.dates.to >= dates.from)
  );
}

export async function invalidateStoreQueries(queryClient: QueryClient, change: StoreChange) {
  const filters = {
    predicate: ({ meta }: { meta?: StoreDependencies }) => !!meta && isAffectedBy(meta, change),
  };
  // Invalidation alone does not restart a first read, which may have missed the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
