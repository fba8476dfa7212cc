export { FlowFrame as default } from "@/screens/frames/FlowFrame";
