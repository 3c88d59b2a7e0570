import { useQuery } from "@tanstack/react-query";

import { fetchRoles } from "@/api/roles";
import { useLanguage } from "@/hooks/useLanguage";
import { PERSISTED } from "@/queries/persistence";

/** Returns the roles that a CV can be scored against, in the interface language's order. */
export function useRoleListQuery() {
  const language = useLanguage();
  return useQuery({
    queryKey: [PERSISTED, "roles", language],
    async queryFn() {
      const collator = new Intl.Collator(language);
      const roles = await fetchRoles(language);
      return roles.sort((first, second) => collator.compare(first.title, second.title));
    },
    staleTime: Infinity,
  });
}
