import { useEffect, useState } from 'react';
import { useServices } from '../../context/RuntimeContext';
import { createPreviewReader } from '../../imports/files/textPreview';

export interface TextPreview {
  status: 'loading' | 'partial' | 'complete' | 'failed';
  pages: string[];
  /** Adds the pages of the next block. */
  readMore(): void;
}

const LOADING_PREVIEW: TextPreview = { status: 'loading', pages: [], readMore: () => undefined };

/** Reads the start of the file at `path`, and more of it on request. */
export function useTextPreview(path: string | null, isMarkdown: boolean): TextPreview {
  const { fileSystem } = useServices();
  const [preview, setPreview] = useState(LOADING_PREVIEW);

  useEffect(() => {
    if (path === null) {
      return;
    }
    const readBlock = createPreviewReader(fileSystem, path, isMarkdown);
    let isCurrent = true;
    let isReading = false;
    let pages: string[] = [];

    async function readMore(): Promise<void> {
      if (isReading) {
        return;
      }
      isReading = true;
      const block = await readBlock().catch(() => null);
      pages = [...pages, ...(block?.pages ?? [])];
      const readStatus = block?.isLastBlock ? 'complete' : 'partial';
      isReading = false;
      if (isCurrent) {
        setPreview({ status: block === null ? 'failed' : readStatus, pages, readMore });
      }
    }

    void readMore();
    return () => {
      isCurrent = false;
      setPreview(LOADING_PREVIEW);
    };
  }, [fileSystem, isMarkdown, path]);

  return preview;
}
