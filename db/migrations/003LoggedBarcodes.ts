export const LOGGED_BARCODES = `
  CREATE INDEX logged_barcodes ON records (account_key, data ->> '$.foodSnapshot.barcode', date)
  WHERE kind = 'entry' AND data ->> '$.foodSnapshot.barcode' IS NOT NULL;
`;
