import { type ReactNode, useState } from "react";
import { Provider } from "react-redux";
import { device } from "@/platform/device";
import { AppFrame } from "@/screens/frames/AppFrame";
import { createAppStore } from "@/store/store";

/** A link or a reload finds the tabs beneath it, so Back always leads somewhere. */
export const unstable_settings = { anchor: "(tabs)" };

export default function App(): ReactNode {
  const [store] = useState(() => createAppStore(device));
  return (
    <Provider store={store}>
      <AppFrame />
    </Provider>
  );
}
