export { SplitScreen as default } from "@/screens/SplitScreen";
