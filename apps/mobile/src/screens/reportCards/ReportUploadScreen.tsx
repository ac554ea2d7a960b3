import { limits, type NamedFile } from '@pesantren/contract';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import { FileBatchScreen } from '../../components/batch/FileBatchScreen';
import { api, backgroundApi } from '../../services/api';
import type { PickedFile } from '../../services/chooseFile';
import { termText } from '../../utils/recordText';

async function digestOf({ read }: PickedFile): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(await read()));
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** One at a time, to spare memory. A file without a digest is sent again, and the server publishes it once. */
async function withDigests(files: PickedFile[]): Promise<NamedFile[]> {
  const named = [];
  for (const file of files) {
    const { name, sizeBytes } = file;
    const known = sizeBytes <= limits.pdfBytes ? await digestOf(file).catch(() => undefined) : undefined;
    named.push({ name, sizeBytes, digest: known });
  }
  return named;
}

export function ReportUploadScreen({ term }: { term: string }) {
  return (
    <FileBatchScreen
      words="reports.upload"
      subtitle={termText(term)}
      icon={FileUpIcon}
      mimeTypes={['application/pdf']}
      faults={['not_a_pdf', 'pdf_needs_password', 'pdf_too_heavy', 'pdf_unpacks_too_large']}
      match={async (files) => api.matchReportFiles({ term, files: await withDigests(files) })}
      send={(studentId, file) => backgroundApi.uploadReport({ studentId, term }, { file })}
    />
  );
}
