import { List, QueryView } from "@/components/ui";
import { useCvListQuery } from "@/queries/cvs";
import { groupByBaseCv } from "@/utils/cvVersions";

import { CvRow } from "./CvRow";
import { FirstCvPrompt } from "./FirstCvPrompt";

export function CvList() {
  const cvListQuery = useCvListQuery();
  return (
    <QueryView query={cvListQuery}>
      {(cvs) => (
        <List
          data={groupByBaseCv(cvs)}
          keyExtractor={(cv) => cv.id}
          renderItem={({ item }) => <CvRow cv={item} />}
          onRefresh={cvListQuery.refetch}
          ListEmptyComponent={FirstCvPrompt}
        />
      )}
    </QueryView>
  );
}
