import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useRef } from "react";
import { FlatList, View } from "react-native";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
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

  const list = useRef<FlatList>(null);
  const newestAt = records[0]?.job.createdAt ?? "";
  const seenUpTo = useRef(newestAt);
  useFocusEffect(
    useCallback(() => {
      if (newestAt > seenUpTo.current) {
        list.current?.scrollToOffset({ offset: 0, animated: false });
      }
      seenUpTo.current = newestAt;
    }, [newestAt]),
  );

  const openRow = useRef<{ id: string; row: SwipeableMethods }>(null);
  const closeOtherRow = (id: string, row: SwipeableMethods): void => {
    if (openRow.current?.id !== id) {
      openRow.current?.row.close();
    }
    openRow.current = { id, row };
  };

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
        ref={list}
        data={records}
        keyExtractor={(record) => record.job.id}
        renderItem={({ item }) => (
          // The list measures a row with its padding. It would miscount a `gap`, and change its height.
          <View style={{ paddingBottom: SIZE.rowGap }}>
            <PastJob record={item} onSlide={(row) => closeOtherRow(item.job.id, row)} />
          </View>
        )}
        contentContainerStyle={[margins, { flexGrow: 1, paddingVertical: space.s }]}
        ListHeaderComponent={
          unreadable > 0 ? <Callout tone="caution" text={text.unreadable(unreadable)} /> : null
        }
        ListHeaderComponentStyle={unreadable > 0 && { paddingBottom: SIZE.rowGap }}
        ListEmptyComponent={empty}
        ListFooterComponent={records.length > 0 ? hint : null}
      />
    </Page>
  );
}
