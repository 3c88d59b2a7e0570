import { LoadingState } from "./LoadingState";
import { type QueryState, QueryView } from "./QueryView";
import { Screen } from "./Screen";

/** The loading or error state of a screen that cannot render without the data of `query`. */
export function QueryStateScreen({ title, query }: { title: string; query: QueryState<unknown> }) {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => <LoadingState />}</QueryView>
    </Screen>
  );
}
