import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { DevApp } from "./panel/DevApp";

registerRootComponent(DevApp);
