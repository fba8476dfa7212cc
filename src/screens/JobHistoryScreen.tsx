import type { ReactNode } from "react";
import { FlatList } from "react-native";
import { PastJob } from "@/components/history/PastJob";
import { useLook } from "@/components/hooks/useLook";
import { useWording } from "@/components/hooks/useWording";
import { Page } from "@/components/page/Page";
import { Column } from "@/components/ui/Flex";
import { Callout } from "@/components/ui/Notes";
import { Text } from "@/components/ui/Text";
import { selectJobs } from "@/store/slices/jobs";
import { useAppSelector } from "@/store/store";
import { SIZE } from "@/theme";

export function JobHistoryScreen(): ReactNode {
  const { space, margins } = useLook();
  const { words } = useWording();
  const text = words.history;
  const records = useAppSelector(selectJobs);
  const unreadable = useAppSelector((state) => state.jobs.unreadable.length);

  const empty = (
    <Column fills style={{ justifyContent: "center", paddingHorizontal: space.xl }}>
      <Text variant="value" ink="muted" centred>
        {text.empty}
      </Text>
    </Column>
  );
  const hint = (
    <Text variant="caption" ink="muted" centred>
      {text.swipeHint}
    </Text>
  );
  return (
    <Page title={words.shell.tabs.history}>
      <FlatList
        data={records}
        keyExtractor={(record) => record.job.id}
        renderItem={({ item }) => <PastJob {...item} />}
        contentContainerStyle={[
          margins,
          { flexGrow: 1, gap: SIZE.rowGap, paddingVertical: space.s },
        ]}
        ListHeaderComponent={
          unreadable > 0 ? <Callout tone="caution" text={text.unreadable(unreadable)} /> : null
        }
        ListEmptyComponent={empty}
        ListFooterComponent={records.length > 0 ? hint : null}
      />
    </Page>
  );
}
