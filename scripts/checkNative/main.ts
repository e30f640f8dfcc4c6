import { findAndroidProjectFaults } from "./androidProject";
import { findLinkingFaults, resolveAutolinking } from "./autolinking";
import { exportBundles, findBundleFaults } from "./bundles";
import { findIosProjectFaults } from "./iosProject";
import { findModuleFaults } from "./moduleInterfaces";
import { generateNativeProjects } from "./prebuild";
import { readNativeSources } from "./projectFiles";
import { findSnapshotFaults } from "./snapshotFields";
import { findSyntaxFaults } from "./syntax";

function reportCheck(title: string, faults: string[]): void {
  console.log(`${faults.length === 0 ? "ok  " : "FAIL"} ${title}`);
  for (const fault of faults) console.log(`     ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}

async function checkNative(): Promise<void> {
  const sources = readNativeSources();
  reportCheck("Swift and Kotlin syntax", await findSyntaxFaults(sources));
  reportCheck("Snapshot fields", await findSnapshotFaults(sources));
  reportCheck("Module and function names", await findModuleFaults(sources));
  reportCheck("Module linking", findLinkingFaults(sources, resolveAutolinking()));

  const projects = await generateNativeProjects();
  reportCheck("iOS project", findIosProjectFaults(projects));
  reportCheck("Android project", await findAndroidProjectFaults(projects));

  for (const bundle of await exportBundles()) {
    const megabytes = (bundle.byteCount / 1e6).toFixed(1);
    reportCheck(`Bundle for ${bundle.platform} (${megabytes} MB)`, findBundleFaults(bundle));
  }
}

void checkNative();
