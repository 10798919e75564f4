import { breakTextIntoLines, PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

export interface PdfContent {
  title: string;
  /** Each page lists its sections as a heading and a text. */
  pages: [heading: string, text: string][][];
}

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const TEXT_SIZE = 14;
const LINE_HEIGHT = 21;
const INK = rgb(0.06, 0.09, 0.16);
const ACCENT = rgb(1, 0.42, 0.17);

export async function buildPdf(issuer: string, { title, pages }: PdfContent): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const measureText = (text: string): number => font.widthOfTextAtSize(text, TEXT_SIZE);

  for (const [pageIndex, sections] of pages.entries()) {
    const page = pdf.addPage(PageSizes.A4);
    page.drawRectangle({ y: PAGE_HEIGHT - 130, width: PAGE_WIDTH, height: 130, color: INK });
    page.drawRectangle({ y: PAGE_HEIGHT - 135, width: PAGE_WIDTH, height: 5, color: ACCENT });
    page.drawText(issuer.toUpperCase(), {
      x: MARGIN,
      y: PAGE_HEIGHT - 56,
      size: 12,
      font: boldFont,
      color: ACCENT,
    });
    page.drawText(title, { x: MARGIN, y: PAGE_HEIGHT - 94, size: 26, font: boldFont, color: rgb(1, 1, 1) });
    page.drawText(`Page ${pageIndex + 1} of ${pages.length}`, {
      x: MARGIN,
      y: 40,
      size: 10,
      font,
      color: INK,
    });

    let y = PAGE_HEIGHT - 185;
    for (const [heading, text] of sections) {
      const lines = breakTextIntoLines(text, [' '], PAGE_WIDTH - 2 * MARGIN, measureText);
      page.drawText(heading, { x: MARGIN, y, size: 17, font: boldFont, color: INK });
      page.drawText(lines.join('\n'), {
        x: MARGIN,
        y: y - 26,
        size: TEXT_SIZE,
        lineHeight: LINE_HEIGHT,
        font,
        color: INK,
      });
      y -= lines.length * LINE_HEIGHT + 52;
    }
  }
  return Buffer.from(await pdf.save());
}
