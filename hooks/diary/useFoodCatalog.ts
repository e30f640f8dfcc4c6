import { useQuery } from "@tanstack/react-query";
import { useServices } from "../contexts";
import { useRegion } from "../useRegion";

export const useFoodCatalog = () => useServices().foodCatalog;

/** The table's protein staples for the user's region. */
export function useProteinStaples() {
  const foodCatalog = useFoodCatalog();
  const region = useRegion();
  return useQuery({
    queryKey: ["proteinStaples", region],
    queryFn: () => foodCatalog.listProteinStaples(region),
    staleTime: Infinity,
  });
}
