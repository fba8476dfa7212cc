import type { ReactNode } from "react";
import { useWording } from "@/components/hooks/useWording";
import { Hero } from "@/components/page/Hero";
import { Page } from "@/components/page/Page";
import { Scroller } from "@/components/page/Scroller";
import { Button } from "@/components/ui/Button";
import { useAppDispatch, useAppSelector } from "@/store/store";
import { launch } from "@/store/thunks/launch";

export function LaunchFailureScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { words } = useWording();
  const isBusy = useAppSelector((state) => state.activity.isBusy);
  const retry = (
    <Button label={words.result.tryAgain} disabled={isBusy} onPress={() => dispatch(launch())} />
  );
  return (
    <Page title={words.shell.appName} footer={retry}>
      <Scroller isCentred>
        <Hero
          icon="folder-open-outline"
          tone="bad"
          title={words.shell.notLaunched}
          headingLevel={2}
        />
      </Scroller>
    </Page>
  );
}
