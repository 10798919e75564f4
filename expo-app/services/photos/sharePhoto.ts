import type { Photo } from '@loadcall/shared/models/photo';
import { shareFile } from '../files/shareFile';
import { downloadFile } from '../files/transfer';

export async function sharePhoto({ url, caption }: Photo): Promise<void> {
  await shareFile({ fileName: `${caption}.jpg`, mimeType: 'image/jpeg', content: await downloadFile(url) });
}
