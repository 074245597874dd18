export { ScreenStack as default } from "@/components/navigation/screen-stack";
