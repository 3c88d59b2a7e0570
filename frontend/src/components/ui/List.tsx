import { type Ref, useContext } from "react";
import { FlatList, type FlatListProps } from "react-native";

import { spacing } from "@/constants/theme";

import { LoadingState } from "./LoadingState";
import { BottomInsetContext, getScrollContentStyle } from "./screenContent";
import { useRefreshControl } from "./useRefreshControl";

interface ListProps<Item> extends Omit<FlatListProps<Item>, "onRefresh" | "refreshing"> {
  onRefresh?: () => Promise<unknown>;
  isLoadingMore?: boolean;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized list for a `Screen` with `isScrollable={false}`. */
export function List<Item>({
  onRefresh,
  isLoadingMore = false,
  ListFooterComponent,
  contentContainerStyle,
  ...listProps
}: ListProps<Item>) {
  const bottomInset = useContext(BottomInsetContext);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      indicatorStyle="white"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        getScrollContentStyle(bottomInset, spacing.row),
        contentContainerStyle,
      ]}
      ListFooterComponent={isLoadingMore ? <LoadingState /> : ListFooterComponent}
      {...listProps}
    />
  );
}
