export { JobHistoryScreen as default } from "@/screens/JobHistoryScreen";
