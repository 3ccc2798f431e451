import { zipSync } from "fflate";

/** The least that a spreadsheet program opens as a workbook. */
export function workbook(rows: (string | number)[][]): Uint8Array {
  const cell = (value: string | number, at: string) =>
    typeof value === "number"
      ? `<c r="${at}"><v>${value}</v></c>`
      : `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const data = rows.map(
    (row, y) =>
      `<row r="${y + 1}">${row.map((value, x) => cell(value, `${String.fromCharCode(65 + x)}${y + 1}`)).join("")}</row>`,
  );
  return workbookOfXml(data.join(""));
}

/** From a sheet's `<row>` elements, and the texts that its cells may share. */
export function workbookOfXml(rows: string, shared: string[] = []): Uint8Array {
  const relations =
    "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  return zipSync({
    "xl/workbook.xml": Buffer.from(
      `<workbook xmlns:r="${relations}"><sheets><sheet name="Voters" sheetId="1" r:id="r1"/></sheets></workbook>`,
    ),
    "xl/_rels/workbook.xml.rels": Buffer.from(
      `<Relationships><Relationship Id="r1" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="r2" Type="${relations}/sharedStrings" Target="sharedStrings.xml"/></Relationships>`,
    ),
    "xl/sharedStrings.xml": Buffer.from(
      `<sst>${shared.map((text) => `<si><t>${text}</t></si>`).join("")}</sst>`,
    ),
    "xl/worksheets/sheet1.xml": Buffer.from(
      `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
    ),
  });
}
