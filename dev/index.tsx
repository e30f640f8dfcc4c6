import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { serveBarcodeDecoderLocally } from "./barcodeDecoder";
import { suppressClicksAfterDrags } from "./mouseDrags";
import { DevApp } from "./panel/DevApp";

serveBarcodeDecoderLocally();
suppressClicksAfterDrags();
registerRootComponent(DevApp);
