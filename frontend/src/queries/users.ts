import { queryOptions, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchUser, updateUser } from "@/api/users";
import { PERSISTED } from "@/queries/persistence";

export const userQueryKeys = {
  all: [PERSISTED, "users"] as const,
  current: () => [...userQueryKeys.all, "current"] as const,
};

export const userQueryOptions = queryOptions({
  queryKey: userQueryKeys.current(),
  queryFn: fetchUser,
});

export function useUserQuery() {
  return useQuery(userQueryOptions);
}

export function useUpdateUserMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateUser,
    onSuccess: (user) => queryClient.setQueryData(userQueryKeys.current(), user),
  });
}
