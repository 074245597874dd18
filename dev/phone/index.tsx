import "@expo/metro-runtime";
import "./src/global.css";
import { registerRootComponent } from "expo";

import { Root } from "./src/root";

registerRootComponent(Root);
