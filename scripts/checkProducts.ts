import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { hasWeight } from "@/domain/food";
import { normalizeBarcode } from "@/domain/products/barcode";
import { parseProductReply } from "@/domain/products/productReply";

function summarizeReply(filePath: string) {
  const reply = JSON.parse(readFileSync(filePath, "utf8"));
  const lookup = parseProductReply(reply, normalizeBarcode(String(reply.code ?? "")));
  if (lookup.outcome !== "found" || !hasWeight(lookup.food)) return { outcome: lookup.outcome };
  const { name, kcal100, protein100, defaultPortionG } = lookup.food;
  return { outcome: lookup.outcome, name, kcal100, protein100, defaultPortionG };
}

const [replyDirectory] = process.argv.slice(2);
if (!replyDirectory) {
  console.error("Usage: npm run check:products -- <directory of Open Food Facts replies>");
  process.exit(2);
}

for (const file of readdirSync(replyDirectory).sort()) {
  if (path.extname(file) !== ".json") continue;
  try {
    console.log(JSON.stringify({ file, ...summarizeReply(path.join(replyDirectory, file)) }));
  } catch (error) {
    console.error(`${file} is not a product reply: ${error}`);
    process.exitCode = 1;
  }
}
