import { prepareZXingModule } from "barcode-detector/ponyfill";
import { Asset } from "expo-asset";
import decoderWasm from "zxing-wasm/reader/zxing_reader.wasm";

/** In a browser, expo-camera decodes with ZXing, which otherwise fetches its wasm from a CDN. */
export function serveBarcodeDecoderLocally(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderWasm).uri } });
}
