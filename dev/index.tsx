import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { serveBarcodeDecoderLocally } from "./barcodeDecoder";
import { DevApp } from "./panel/DevApp";

serveBarcodeDecoderLocally();
registerRootComponent(DevApp);
