import "@expo/metro-runtime";
import "react-native-get-random-values";
import "./src/global.css";
import { registerRootComponent } from "expo";

import { Root } from "./src/root";

registerRootComponent(Root);
