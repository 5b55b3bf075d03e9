import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDependencies } from '@/context/dependencies';
import { downloadDataArchive, type ExportProgress } from '@/services/data-export.service';
import { useErrorToast } from './use-error-toast';

/** The name does not say which app the file is from. */
const ARCHIVE_NAME = 'my-data.zip';

export function useDataDownload() {
  const { apiClient, fileSharer } = useDependencies();
  const showError = useErrorToast();
  const [progress, setProgress] = useState<ExportProgress>();
  const { mutate, data, isPending, error } = useMutation({
    mutationFn: () => downloadDataArchive(apiClient, setProgress),
    onSettled: () => setProgress(undefined),
    gcTime: 0,
  });
  useEffect(() => () => fileSharer.removeSharedFiles(), [fileSharer]);

  function shareArchive(content: NonNullable<typeof data>) {
    fileSharer
      .shareFile({ name: ARCHIVE_NAME, mimeType: 'application/zip', content })
      .catch(showError);
  }

  return {
    progress,
    isPending,
    error,
    isReady: data !== undefined,
    /** Downloads once. The share sheet does not open if the screen has closed by then. */
    saveArchive: () => (data ? shareArchive(data) : mutate(undefined, { onSuccess: shareArchive })),
  };
}
