import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useRef, type ChangeEvent, type ReactNode } from 'react';
import { IconButton } from '../src/components/common/Button';
import { useSelectedSource } from './photoSources';

function selectFile({ target }: ChangeEvent<HTMLInputElement>): void {
  const file = target.files?.[0];
  if (file) useSelectedSource.setState({ name: file.name, bytes: file.arrayBuffer() });
  // Lets the same file be chosen again.
  target.value = '';
}

/** Browser only. */
export function FileButton(): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <IconButton
        label="Choose a photo from disk"
        icon={FolderOpen}
        tone="caution"
        onPress={() => inputRef.current?.click()}
      />
      {/* A click that reached the preview would take the photo. */}
      <input
        ref={inputRef}
        type="file"
        accept="image/*"
        hidden
        onClick={(event) => event.stopPropagation()}
        onChange={selectFile}
      />
    </>
  );
}
