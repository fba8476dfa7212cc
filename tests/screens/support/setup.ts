import AsyncStorage from "@react-native-async-storage/async-storage";
import "react-native-gesture-handler/jestSetup";
import { phone } from "./phone";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
// Metro reads this source too: the compiled copy has lost what marks its callbacks as worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  require("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-localization", () => ({ useLocales: () => require("./phone").phone.locales }));
jest.mock("@/platform/device", () => ({ device: require("./memoryDevice").memoryDevice }));

beforeEach(async () => {
  phone.reset();
  await AsyncStorage.clear();
});
