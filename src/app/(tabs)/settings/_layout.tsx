export { BareStack as default } from "@/screens/frames/BareStack";

export const unstable_settings = { anchor: "index" };
