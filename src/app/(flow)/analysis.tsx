export { AnalysisScreen as default } from "@/screens/AnalysisScreen";
